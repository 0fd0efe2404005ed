import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radius, type Tone, tones, useTheme } from './theme';

const TILE_SIZES = {
  small: { side: 40, iconSize: 20, borderRadius: radius.tile },
  medium: { side: 56, iconSize: 24, borderRadius: radius.pill },
  large: { side: 96, iconSize: 40, borderRadius: radius.pill },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `small` is the rounded square of rows; the others are circles. */
  size?: keyof typeof TILE_SIZES;
  isLoading?: boolean;
}

export function IconTile({ icon, tone = 'neutral', size = 'small', isLoading }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
