import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  Footnote,
  navigateBack,
  ScreenBody,
  StatusView,
  type useAsyncAction,
} from '@/components/ui';

import type { FilingScreenProps } from './FilingLoader';
import { InstructionList } from './InstructionList';

const REMAINING_STEPS = ['sign', 'deliver', 'followUp'] as const;

interface DocumentReadyProps extends FilingScreenProps {
  share: ReturnType<typeof useAsyncAction<[]>>;
}

/** Says what is left to do, since a PDF alone keeps no deadline. */
export function DocumentReady({ instructions, share }: DocumentReadyProps) {
  const { t } = useTranslation();
  const recipient = instructions.kind === 'claim' ? 'court' : 'employer';
  const steps = REMAINING_STEPS.map((step) => ({
    title: t(`filing.ready.${recipient}.${step}.title`),
    text: t(`filing.ready.${recipient}.${step}.text`),
  }));

  const footer = (
    <>
      <ErrorNotice error={share.error} />
      <Button label={t('common.done')} onPress={navigateBack} />
      <Button
        label={t('filing.ready.shareAgain')}
        icon="share"
        variant="text"
        isLoading={share.isPending}
        onPress={share.run}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <StatusView
        icon="printer"
        tone="primary"
        title={t('filing.ready.title')}
        message={t('filing.ready.message')}
      />
      <InstructionList steps={steps} />
      <Footnote>{t('filing.shortNotice')}</Footnote>
    </ScreenBody>
  );
}
