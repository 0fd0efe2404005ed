import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <View style={styles.error}>
        <View style={styles.icon}>
          <Icon name="alert-circle" size={16} color="danger" />
        </View>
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
  icon: { paddingTop: 2 },
  errorText: { flex: 1 },
});
