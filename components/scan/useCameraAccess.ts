import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PermissionState } from '@/lib/adapters/types';

/** Asks for the camera once, and notices a permission that was granted in the system's settings. */
export function useCameraAccess(): PermissionState {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return 'undetermined';
  return permission.granted ? 'granted' : 'denied';
}
