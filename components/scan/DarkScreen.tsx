import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ColorSchemeContext, Screen } from '@/components/ui';

interface DarkScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A black screen in both colour schemes, for work on a photo. */
export function DarkScreen(props: DarkScreenProps) {
  return (
    <ColorSchemeContext value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <Screen background="camera" isScrollable={false} {...props} />
    </ColorSchemeContext>
  );
}
