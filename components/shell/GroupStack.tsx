import { Stack } from 'expo-router';

/** The navigator of a route directory. Each file in the directory is a screen and draws its own header. */
export function GroupStack({ firstScreen }: { firstScreen?: string }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {firstScreen && <Stack.Screen name={firstScreen} />}
    </Stack>
  );
}
