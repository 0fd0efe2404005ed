import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getFileIcon } from '@/components/documents/fileTypes';
import { Icon, spacing, Text, useTheme } from '@/components/ui';

interface FileLabelProps {
  name: string;
  mimeType: string;
  details: string;
  /** Uses the colours for an own message's bubble. */
  isOwn?: boolean;
  isLoading?: boolean;
}

/** A long name loses its middle and keeps its extension. Android supports that for one line only. */
export function FileLabel({ name, mimeType, details, isOwn, isLoading }: FileLabelProps) {
  const { colors } = useTheme();
  const iconColor = isOwn ? 'onBanner' : 'primary';
  return (
    <View style={styles.label}>
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={getFileIcon(mimeType)} size={24} color={iconColor} />
        )}
      </View>
      <View style={styles.texts}>
        <Text
          variant="strong"
          color={isOwn ? 'onBanner' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {name}
        </Text>
        <Text variant="small" color={isOwn ? 'onBannerMuted' : 'textMuted'}>
          {details}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, flexShrink: 1 },
  icon: { width: 24 },
  texts: { flexShrink: 1 },
});
