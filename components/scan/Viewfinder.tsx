import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, Text, useTheme } from '@/components/ui';
import { fitSize } from '@/lib/zoom';

const A4_SIZE = { width: 210, height: 297 };

/** The page-shaped frame and the hint over the camera's picture. */
export function Viewfinder() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [bounds, setBounds] = useState({ width: 0, height: 0 });

  return (
    <View style={styles.overlay}>
      <View style={styles.frameArea} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
        <View style={[styles.frame, fitSize(A4_SIZE, bounds), { borderColor: colors.accent }]} />
      </View>
      <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
          {t('scan.camera.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: spacing.lg,
    padding: spacing.xxl,
    pointerEvents: 'none',
  },
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderWidth: 3, borderRadius: radius.button },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.tile,
  },
});
