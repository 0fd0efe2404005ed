import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { LetterIllustration } from './LetterIllustration';
import { radius, spacing, useTheme } from './theme';

/** The letter in a viewfinder, with a camera button at its corner. */
export function CaptureIllustration() {
  const { colors } = useTheme();
  return (
    <View style={styles.illustration}>
      <View style={[styles.viewfinder, { borderColor: colors.primary }]} />
      <LetterIllustration width={156} />
      <View style={styles.camera}>
        <IconTile icon="camera" tone="accent" size="medium" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: spacing.xl, marginBottom: spacing.md },
  viewfinder: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.banner,
    borderStyle: 'dashed',
    borderWidth: 2,
    opacity: 0.35,
  },
  camera: { position: 'absolute', right: -spacing.lg, bottom: -spacing.md },
});
