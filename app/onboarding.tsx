import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentFields } from '@/components/onboarding/ConsentFields';
import { OnboardingPicture } from '@/components/onboarding/OnboardingPicture';
import { SettingsButton } from '@/components/shell/SettingsButton';
import {
  Button,
  ErrorNotice,
  Header,
  Heading,
  ScreenBody,
  ScreenFrame,
  StepProgress,
  Text,
  useAndroidBack,
  useAsyncAction,
  useIsShortScreen,
} from '@/components/ui';
import { useSessionStore } from '@/store';

const TOPICS = ['deadline', 'privacy', 'disclaimer'] as const;

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const acceptance = useAsyncAction(useSessionStore((state) => state.acceptConsents));
  const [index, setIndex] = useState(0);
  const [consents, setConsents] = useState({ terms: false, disclaimer: false });
  const [isValidated, setIsValidated] = useState(false);
  const topic = TOPICS[index] ?? 'disclaimer';
  const isLastCard = topic === 'disclaimer';

  const showPreviousCard = () => setIndex(index - 1);
  useAndroidBack(showPreviousCard, useIsFocused() && index > 0);

  function submitConsents() {
    setIsValidated(true);
    if (consents.terms && consents.disclaimer) void acceptance.run();
  }

  const header = (
    <Header
      title={t('onboarding.title')}
      leading={index > 0 ? 'back' : 'none'}
      onLeadingPress={showPreviousCard}
      action={<SettingsButton hasCircle={false} />}
    >
      <StepProgress step={index + 1} stepCount={TOPICS.length} />
    </Header>
  );
  const footer = (
    <>
      {isLastCard && <ErrorNotice error={acceptance.error} />}
      <Button
        label={t(isLastCard ? 'onboarding.start' : 'common.continue')}
        isLoading={acceptance.isPending}
        onPress={isLastCard ? submitConsents : () => setIndex(index + 1)}
      />
    </>
  );

  return (
    <ScreenFrame header={header}>
      {/* The key starts each card at the top of its scroll view. */}
      <ScreenBody key={topic} footer={footer}>
        {!(isLastCard && isShortScreen) && <OnboardingPicture topic={topic} />}
        <Heading variant={isShortScreen ? 'title' : 'headline'}>
          {t(`onboarding.${topic}.title`)}
        </Heading>
        <Text color="textMuted">{t(`onboarding.${topic}.message`)}</Text>
        {isLastCard && (
          <ConsentFields consents={consents} onChange={setConsents} isValidated={isValidated} />
        )}
      </ScreenBody>
    </ScreenFrame>
  );
}
