import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Heading, Text } from './Text';
import { spacing, useTheme } from './theme';

interface CardAction {
  label: string;
  onPress: () => void;
}

interface WarningCardProps {
  title: string;
  message: string;
  action: CardAction;
  dismissAction: CardAction;
}

/** A warning that the user acts on or dismisses. */
export function WarningCard({ title, message, action, dismissAction }: WarningCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={{ backgroundColor: colors.issueMuted, borderColor: colors.issueMuted }}>
      <View style={styles.titleRow}>
        <Icon name="alert-triangle" color="issue" />
        <Heading variant="strong" style={styles.title}>
          {title}
        </Heading>
      </View>
      <Text variant="small">{message}</Text>
      <View style={styles.buttons}>
        <Button {...action} size="compact" style={styles.button} />
        <Button {...dismissAction} size="compact" variant="text" style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
