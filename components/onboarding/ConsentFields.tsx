import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { Checkbox } from '@/components/ui';

interface Consents {
  terms: boolean;
  disclaimer: boolean;
}

interface ConsentFieldsProps {
  consents: Consents;
  onChange: (consents: Consents) => void;
  /** Marks each consent that is missing. */
  isValidated: boolean;
}

export function ConsentFields({ consents, onChange, isValidated }: ConsentFieldsProps) {
  const { t } = useTranslation();
  const getError = (isGiven: boolean) =>
    isValidated && !isGiven ? t('onboarding.consentMissing') : undefined;
  return (
    <View>
      <Checkbox
        label={t('onboarding.acceptTerms')}
        isChecked={consents.terms}
        onChange={(terms) => onChange({ ...consents, terms })}
        error={getError(consents.terms)}
      />
      <Checkbox
        label={t('onboarding.acceptDisclaimer')}
        isChecked={consents.disclaimer}
        onChange={(disclaimer) => onChange({ ...consents, disclaimer })}
        error={getError(consents.disclaimer)}
      />
      <LegalLinks />
    </View>
  );
}
