import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { PageEditor } from '@/components/scan/PageEditor';
import { useRouteDraft } from '@/components/scan/useRouteDraft';

export default function CropScreen() {
  const draft = useRouteDraft();
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  // Saving replaces the page with one of another id while this screen is still visible.
  const [page] = useState(() => draft.pages.find(({ id }) => id === pageId));
  if (page?.kind !== 'image') return <Redirect href="/" />;
  return <PageEditor draftId={draft.id} page={page} />;
}
