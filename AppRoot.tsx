import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { AdaptersContext } from '@/lib/adapters/context';
import type { Adapters } from '@/lib/adapters/types';
import { StoresContext } from '@/store/context';
import { createStores } from '@/store/createStores';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot({ adapters }: { adapters: Adapters }) {
  const [stores] = useState(() => createStores(adapters));

  useEffect(() => {
    void stores.start();
    return stores.stop;
  }, [stores]);

  return (
    <AdaptersContext value={adapters}>
      <StoresContext value={stores}>
        <ExpoRoot context={routes} />
      </StoresContext>
    </AdaptersContext>
  );
}
