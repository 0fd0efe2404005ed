import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

/** A centred line of small print, as under a screen's main button. */
export function Footnote({ children, icon }: { children: string; icon?: IconName }) {
  return (
    <View style={styles.footnote}>
      {icon && <InlineIcon name={icon} size={13} textVariant="caption" color="textMuted" />}
      <Text
        variant="caption"
        color="textMuted"
        align={icon ? 'left' : 'center'}
        style={styles.text}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
