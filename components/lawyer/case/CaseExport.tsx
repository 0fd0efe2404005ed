import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { getCaseExportPath, getCaseSummaryPath } from '@/api/filePaths';
import type { CaseView } from '@/api/generated';
import { useShareFile } from '@/components/documents/useShareFile';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';

interface CaseSummaryButtonProps {
  caseView: CaseView;
  size: 'regular' | 'compact';
  style: StyleProp<ViewStyle>;
}

export function CaseSummaryButton({
  caseView: { id, reference },
  ...props
}: CaseSummaryButtonProps) {
  const { t } = useTranslation();
  const share = useShareFile();
  const fileName = `${t('settings.caseExport.fileName', { reference })}.pdf`;
  return (
    <Button
      label={t('settings.caseExport.summary')}
      variant="secondary"
      isLoading={share.isPending}
      onPress={() => share.run(getCaseSummaryPath(id), fileName, 'application/pdf')}
      {...props}
    />
  );
}

export function CaseArchiveSection({ caseView: { id, reference } }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const share = useShareFile();
  const fileName = `${t('settings.caseExport.fileName', { reference })}.zip`;
  return (
    <Section title={t('settings.caseExport.title')}>
      <ListGroup>
        <ListRow
          icon="download"
          title={t('settings.caseExport.archive')}
          subtitle={t('settings.caseExport.archiveDetail')}
          hasChevron={false}
          isLoading={share.isPending}
          onPress={() => share.run(getCaseExportPath(id), fileName, 'application/zip')}
        />
      </ListGroup>
    </Section>
  );
}
