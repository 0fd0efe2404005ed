import { useTranslation } from 'react-i18next';

import type { FirmMembership } from '@/api/generated';
import { type IconName, ListGroup, ListRow, StatusView } from '@/components/ui';
import { useSessionStore } from '@/store';

import { LawyerNameForm } from './LawyerNameForm';

export function PendingVerification({ firm }: { firm: FirmMembership }) {
  const { t } = useTranslation();
  const name = useSessionStore((state) => state.account?.displayName);

  const renderRow = (icon: IconName, title: string, isVerified: boolean, subtitle?: string) => (
    <ListRow
      icon={isVerified ? 'check' : icon}
      tone={isVerified ? 'primary' : 'neutral'}
      title={title}
      subtitle={subtitle}
      badge={{
        label: t(isVerified ? 'lawyer.verification.verified' : 'lawyer.verification.pending'),
        tone: isVerified ? 'primary' : 'issue',
      }}
    />
  );

  return (
    <>
      <StatusView
        icon="clock"
        tone="issue"
        title={t('lawyer.verification.title')}
        message={t(name ? 'lawyer.verification.message' : 'lawyer.verification.nameMissing')}
      />
      {!name && <LawyerNameForm />}
      <ListGroup>
        {renderRow('briefcase', t('lawyer.verification.firm'), firm.isFirmVerified, firm.name)}
        {renderRow(
          'user',
          t('lawyer.verification.barAdmission'),
          firm.isBarAdmissionVerified,
          name ?? undefined,
        )}
        {renderRow(
          'award',
          t('lawyer.verification.specialistTitle'),
          firm.isSpecialistTitleVerified,
          t('lawyer.verification.specialistField'),
        )}
      </ListGroup>
    </>
  );
}
