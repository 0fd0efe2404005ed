import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';
import { MOTION_DURATION_MS, radius, useTheme } from './theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A list row that is one switch: its whole area toggles it. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  function toggleSwitch() {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={[rowProps.title, rowProps.subtitle].filter(Boolean).join(', ')}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      style={isDisabled && styles.disabled}
    >
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.inputBorder }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 2, borderRadius: radius.pill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill },
  disabled: { opacity: 0.5 },
});
