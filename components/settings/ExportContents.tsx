import { useTranslation } from 'react-i18next';

import type { ExportSize } from '@/api/generated';
import { ListGroup, ListRow, Notice } from '@/components/ui';
import { formatFileSize } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

export function ExportContents({ size, isLawyer }: { size: ExportSize; isLawyer: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="user"
          title={t('settings.export.profile')}
          subtitle={t('settings.export.profileDetail')}
        />
        {size.caseCount > 0 && (
          <ListRow
            icon="folder"
            title={t('settings.export.cases', { count: size.caseCount })}
            subtitle={t('settings.export.casesDetail')}
          />
        )}
        {size.fileCount > 0 && (
          <ListRow
            icon="file-text"
            title={t('settings.export.files', { count: size.fileCount })}
            subtitle={t('settings.export.filesDetail', {
              size: formatFileSize(size.sizeBytes, language),
            })}
          />
        )}
      </ListGroup>
      {isLawyer ? (
        <Notice icon="briefcase" message={t('settings.export.firmCases')} />
      ) : (
        <Notice icon="unlock" message={t('settings.export.warning')} />
      )}
    </>
  );
}
