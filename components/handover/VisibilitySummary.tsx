import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import {
  Card,
  Divider,
  Heading,
  type IconName,
  IconTile,
  InlineIcon,
  spacing,
  Text,
  type Tone,
} from '@/components/ui';

/** Lists what the region's firms see, and what the accepting firm sees. */
export function VisibilitySummary({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { analysis, pages, specialProtections, handover } = caseView;
  const hasChecks = analysis !== null && analysis.checks.length > 0;
  const protections = specialProtections.map((item) => t(`details.protections.${item}.label`));
  // A second handover copies no chat and no attachment.
  const isRepeated = handover !== null;

  return (
    <Card>
      <Audience icon="eye" tone="neutral" title={t('handover.pool.title')}>
        <Item label={t('handover.pool.deadlineAndRegion')} />
        <Item label={t(hasChecks ? 'handover.pool.checks' : 'handover.pool.noChecks')} />
        {analysis?.severanceMin && <Item label={t('handover.pool.severance')} />}
        <Item label={t('handover.pool.anonymous')} isHidden />
      </Audience>
      <Divider />
      <Audience icon="unlock" tone="primary" title={t('handover.firm.title')}>
        <Item label={t('handover.firm.contact')} />
        <Item label={t('handover.firm.pages', { count: pages.length })} />
        {!isRepeated && <Item label={t('handover.firm.attachments')} />}
        <Item label={t(analysis ? 'handover.firm.answersAndAnalysis' : 'handover.firm.answers')} />
        {protections.length > 0 && (
          <Item label={t('handover.firm.protections', { protections: protections.join(', ') })} />
        )}
        {isRepeated && <Item label={t('handover.firm.noEarlierChat')} isHidden />}
      </Audience>
    </Card>
  );
}

interface AudienceProps {
  icon: IconName;
  tone: Tone;
  title: string;
  children: ReactNode;
}

function Audience({ icon, tone, title, children }: AudienceProps) {
  return (
    <View style={styles.audience}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone={tone} />
        <Heading variant="strong" style={styles.text}>
          {title}
        </Heading>
      </View>
      {children}
    </View>
  );
}

function Item({ label, isHidden }: { label: string; isHidden?: boolean }) {
  return (
    <View style={styles.item}>
      <InlineIcon
        textVariant="small"
        name={isHidden ? 'x' : 'check'}
        size={16}
        color={isHidden ? 'textMuted' : 'primary'}
      />
      <Text variant="small" color={isHidden ? 'textMuted' : 'text'} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  audience: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: 2 },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
