import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Heading, Text } from './Text';
import { spacing, type Tone } from './theme';

interface StatusViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of an icon. */
  illustration?: ReactNode;
  /** Buttons or further content under the message. */
  children?: ReactNode;
}

/** An empty, waiting or blocked state, centred in the space that is left. */
export function StatusView(props: StatusViewProps) {
  const { title, message, icon, tone = 'primary', illustration, children } = props;
  return (
    <View style={styles.status}>
      <View style={styles.picture}>
        {illustration ?? (icon && <IconTile icon={icon} tone={tone} size="large" />)}
      </View>
      <Heading variant="title" align="center">
        {title}
      </Heading>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: 14, paddingVertical: spacing.xxl },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
  message: { paddingHorizontal: spacing.sm },
});
