import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { radius, spacing, tones, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'info',
  primary: 'check-circle',
  issue: 'alert-triangle',
  unclear: 'info',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` is for errors, which screen readers announce. */
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <InlineIcon
        size={20}
        textVariant="small"
        name={icon ?? DEFAULT_ICONS[tone]}
        color={foreground}
      />
      <View style={styles.texts}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text role={isError ? 'alert' : undefined} variant="small">
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={tone === 'neutral' ? 'primary' : foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radius.button },
  texts: { flex: 1, gap: 2 },
  action: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
