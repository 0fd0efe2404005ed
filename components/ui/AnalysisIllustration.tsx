import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { LetterIllustration } from './LetterIllustration';
import { useTheme } from './theme';

const LETTER_WIDTH = 180;
const BEAM_WIDTH = 208;
const BEAM_HEIGHT = 52;
const BEAM_TRAVEL = 190;
const SWEEP_DURATION_MS = 2200;

/** The letter under a sweeping highlighter beam, which stands still when motion is reduced. */
export function AnalysisIllustration() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? BEAM_TRAVEL / 2 : 0);
  useEffect(() => {
    if (isMotionReduced) return;
    offset.set(withRepeat(withTiming(BEAM_TRAVEL, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, offset]);
  const beamStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View aria-hidden style={styles.illustration}>
      <LetterIllustration width={LETTER_WIDTH} />
      <Animated.View style={[styles.beam, beamStyle]}>
        <Svg width={BEAM_WIDTH} height={BEAM_HEIGHT}>
          <Defs>
            <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0.5} />
            </LinearGradient>
          </Defs>
          <Rect width={BEAM_WIDTH} height={BEAM_HEIGHT} fill="url(#beam)" />
          <Rect y={BEAM_HEIGHT - 3} width={BEAM_WIDTH} height={3} fill={colors.accent} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: BEAM_WIDTH, alignItems: 'center', alignSelf: 'center' },
  beam: { position: 'absolute', top: 0, left: 0 },
});
