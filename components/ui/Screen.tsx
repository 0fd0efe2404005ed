import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConnectionStore } from '@/store';

import { OfflineBar } from './OfflineBar';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { type ColorName, useTheme } from './theme';
import { useHeaderLayoutHandler } from './Toast';

interface ScreenFrameProps {
  header?: ReactNode;
  background?: ColorName;
  /** Shows the offline bar although the device is online, as when the chat's socket is down. */
  isOffline?: boolean;
  children: ReactNode;
}

/** The background, top safe area, offline bar and header. Use it where tabs swap the body. */
export function ScreenFrame(props: ScreenFrameProps) {
  const { header, background = 'background', isOffline, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const handleHeaderLayout = useHeaderLayoutHandler();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors[background],
      }}
    >
      <View testID="screen-header" onLayout={handleHeaderLayout}>
        {(isOffline || !isOnline) && <OfflineBar />}
        {header}
      </View>
      {children}
    </View>
  );
}

export function Screen({
  header,
  background,
  isOffline,
  ...bodyProps
}: ScreenFrameProps & ScreenBodyProps) {
  return (
    <ScreenFrame header={header} background={background} isOffline={isOffline}>
      <ScreenBody background={background} {...bodyProps} />
    </ScreenFrame>
  );
}
