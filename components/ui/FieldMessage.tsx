import { StyleSheet, View } from 'react-native';

import { InlineIcon } from './InlineIcon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <View style={styles.error}>
        <InlineIcon name="alert-circle" size={16} textVariant="small" color="danger" />
        <Text role="alert" variant="small" color="danger" style={styles.errorText}>
          {error}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="small" color="textMuted">
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
