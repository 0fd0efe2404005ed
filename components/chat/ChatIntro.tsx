import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { Footnote, spacing, Text } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';

import { getAuthorName, useOwnRole } from './parties';

/** Stands above the first message, and alone in an empty chat. */
export function ChatIntro({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const isClient = useOwnRole() === 'employee';
  const language = useLanguage();
  const { acceptedByName = null, acceptedAt } = caseView.handover ?? {};
  const date = acceptedAt && formatDate(acceptedAt, language);
  const lawyerName = getAuthorName(t, caseView, 'lawyer', acceptedByName);
  const clientName = getAuthorName(t, caseView, 'employee', null);
  return (
    <View style={styles.intro}>
      <View style={styles.texts}>
        <Text variant="label" align="center">
          {t(isClient ? 'chat.acceptedForClient' : 'chat.acceptedForFirm', {
            name: lawyerName,
            date,
          })}
        </Text>
        {caseView.status === 'accepted' && (
          <Text variant="small" color="textMuted" align="center">
            {isClient ? t('chat.introForClient') : t('chat.introForFirm', { name: clientName })}
          </Text>
        )}
      </View>
      {isClient && <Footnote>{t('chat.secondDismissal')}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  // A short list opens scrolled by its bottom padding, which the second term gives back.
  intro: { gap: spacing.md, paddingTop: spacing.lg + spacing.md },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
