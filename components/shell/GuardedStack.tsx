import { Stack } from 'expo-router';

import { useSessionStore } from '@/store';
import { selectAccess } from '@/store/access';

import { STACK_OPTIONS } from './GroupStack';

/**
 * The root navigator. When access changes, it drops the screens that became protected and opens
 * the first available one. A route that is not listed here, such as `legal`, is public.
 */
export function GuardedStack() {
  const access = useSessionStore(selectAccess);

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={access === 'signedOut'}>
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'onboarding'}>
        <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'employee'}>
        <Stack.Screen name="(employee)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'verification'}>
        <Stack.Screen name="verification" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'lawyer'}>
        <Stack.Screen name="(lawyer)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'employee' || access === 'lawyer'}>
        <Stack.Screen name="cases" />
      </Stack.Protected>
      <Stack.Protected guard={access !== 'signedOut'}>
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
}
