import { View } from 'react-native';

import { type ColorName, useTheme } from './theme';

export function Divider({ color = 'border' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
