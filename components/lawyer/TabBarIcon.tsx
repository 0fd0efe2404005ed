import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, radius, Text, useTheme } from '@/components/ui';

const MAX_BADGE_COUNT = 99;

interface TabBarIconProps {
  name: IconName;
  isFocused: boolean;
  badgeCount?: number;
}

/** It draws its own badge, because the navigator's cuts off a third digit and large text. */
export function TabBarIcon({ name, isFocused, badgeCount = 0 }: TabBarIconProps) {
  const { colors } = useTheme();
  return (
    <View>
      <Icon name={name} size={22} color={isFocused ? 'primary' : 'textMuted'} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badgeArea}>
          <View style={[styles.badge, { backgroundColor: colors.accent }]}>
            <Text variant="caption" color="onAccent" align="center" maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badgeArea: { position: 'absolute', top: -5, left: 15, width: 44, alignItems: 'flex-start' },
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.pill },
});
