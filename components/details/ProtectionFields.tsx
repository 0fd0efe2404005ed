import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Checkbox, ListGroup, spacing, Text, useFormField } from '@/components/ui';
import { SPECIAL_PROTECTIONS } from '@/lib/answers';

import type { AnswersControl } from './useAnswersForm';
import { YesNoField } from './YesNoField';

/** Special protection with its explicit consent (Art. 9 GDPR), and legal expense insurance. */
export function ProtectionFields({ control }: { control: AnswersControl }) {
  const { t } = useTranslation();
  const { value: selectedItems, onChange } = useFormField(control, 'specialProtections');
  const consent = useFormField(control, 'hasSpecialProtectionConsent');

  function setSelected(changedItem: string, isSelected: boolean) {
    const items = SPECIAL_PROTECTIONS.filter((item) =>
      item === changedItem ? isSelected : selectedItems.includes(item),
    );
    onChange(items);
    if (items.length === 0) consent.onChange(false);
  }

  return (
    <>
      <Text color="textMuted">{t('details.protection.explanation')}</Text>
      <ListGroup>
        {SPECIAL_PROTECTIONS.map((item) => (
          <Checkbox
            key={item}
            label={t(`details.protections.${item}.label`)}
            description={t(`details.protections.${item}.description`)}
            isChecked={selectedItems.includes(item)}
            onChange={(isSelected) => setSelected(item, isSelected)}
          />
        ))}
      </ListGroup>
      {selectedItems.length > 0 && (
        <Card style={styles.consent}>
          <Checkbox
            label={t('details.protection.consent')}
            isChecked={consent.value}
            onChange={consent.onChange}
            error={consent.error}
          />
        </Card>
      )}
      <YesNoField
        control={control}
        name="hasLegalInsurance"
        hint={t('details.protection.insuranceHint')}
        isOptional
      />
    </>
  );
}

const styles = StyleSheet.create({ consent: { paddingVertical: spacing.sm } });
