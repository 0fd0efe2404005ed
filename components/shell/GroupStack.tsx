import { Stack } from 'expo-router';

// From iOS 26 on, a swipe anywhere goes back. It would compete with cropping, zooming and sorting.
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The navigator of a route directory. Each file in the directory is a screen and draws its own header. */
export function GroupStack({ firstScreen }: { firstScreen?: string }) {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      {firstScreen && <Stack.Screen name={firstScreen} />}
    </Stack>
  );
}
