import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, fonts, MAX_FONT_SCALE, typography, useTheme } from './theme';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Large type scales less, so that a long German word still fits on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  numeral: 1.2,
  display: 1.2,
  headline: 1.3,
  title: 1.5,
  section: 1.6,
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Text that screen readers list as a heading. */
export function Heading({ variant = 'section', ...props }: TextProps) {
  return <Text role="heading" variant={variant} {...props} />;
}

/** Inline emphasis inside a `Text`, whose size it inherits. */
export function Strong({ color, ...props }: Omit<TextProps, 'variant' | 'align' | 'style'>) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[{ fontFamily: fonts.semiBold }, color && { color: colors[color] }]}
      {...props}
    />
  );
}
