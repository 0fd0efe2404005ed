import { Redirect } from 'expo-router';

import { useSessionStore } from '@/store';
import { selectAccess, type Access } from '@/store/access';

const START_ROUTES: Record<Access, string> = {
  signedOut: '/welcome',
  onboarding: '/onboarding',
  employee: '/home',
  verification: '/verification',
  lawyer: '/pool',
};

export default function StartScreen() {
  return <Redirect href={START_ROUTES[useSessionStore(selectAccess)]} />;
}
