import { useTranslation } from 'react-i18next';

import { BannerFrame } from '@/components/case/BannerFrame';
import { DeadlineBanner } from '@/components/case/DeadlineBanner';
import { openCase } from '@/components/case/routes';
import { CardFooter, CardHeader } from '@/components/home/CardParts';
import { continueDraft } from '@/components/scan/routes';
import { Text, Touchable } from '@/components/ui';
import { countDaysLeft } from '@/lib/deadline';
import { formatDaysLeft } from '@/lib/format';
import { useTodayStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

import { describeRefusal } from './describeRefusal';
import { useDraftPhase } from './useDraftPhase';

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const phase = useDraftPhase(draft);
  const { id, deadlineDate } = draft;
  const title = draft.values?.employerName.trim() || t('drafts.untitled');
  const statusLabel = t(`drafts.${phase}.status`);
  const refusal = describeRefusal(t, draft);
  const deadlineLabel = deadlineDate
    ? formatDaysLeft(t, countDaysLeft(deadlineDate, today))
    : t('drafts.noDeadline');

  const slots = {
    header: (
      <CardHeader
        title={title}
        status={statusLabel}
        tone={phase === 'refused' ? 'accent' : 'onBanner'}
      />
    ),
    footer: (
      <>
        {refusal && (
          <Text variant="small" color="onBanner">
            {refusal}
          </Text>
        )}
        <CardFooter label={t(`drafts.${phase}.action`)} />
      </>
    ),
  };

  return (
    <Touchable
      aria-label={[title, deadlineLabel, statusLabel, refusal].filter(Boolean).join(', ')}
      onPress={() => (draft.status.kind === 'submitted' ? openCase(id) : continueDraft(draft))}
    >
      {deadlineDate ? (
        <DeadlineBanner deadlineDate={deadlineDate} {...slots} />
      ) : (
        <BannerFrame tone="banner" {...slots}>
          <Text variant="small" color="onBannerMuted">
            {deadlineLabel}
          </Text>
        </BannerFrame>
      )}
    </Touchable>
  );
}
