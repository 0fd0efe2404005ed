import { View } from 'react-native';

import { Icon, type IconProps } from './Icon';
import { typography, useFontScale } from './theme';

// The icon grows less than its text, which needs the width.
const MAX_ICON_SCALE = 1.4;

interface InlineIconProps extends IconProps {
  size: number;
  /** The variant of the text that follows. */
  textVariant: 'small' | 'caption';
}

/** An icon before a text that may wrap. It is centred on the first line at every text size. */
export function InlineIcon({ size, textVariant, ...iconProps }: InlineIconProps) {
  const fontScale = useFontScale();
  const minHeight = typography[textVariant].lineHeight * fontScale;
  return (
    <View style={{ minHeight, alignSelf: 'flex-start', justifyContent: 'center' }}>
      <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
}
