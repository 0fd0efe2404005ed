import { useLocalSearchParams } from 'expo-router';

import { CameraCapture } from '@/components/scan/CameraCapture';
import { returnToPages } from '@/components/scan/routes';
import { useRouteDraft } from '@/components/scan/useRouteDraft';

export default function CameraScreen() {
  const draft = useRouteDraft();
  const { replacedPageId } = useLocalSearchParams<{ replacedPageId?: string }>();
  return (
    <CameraCapture
      draft={draft}
      replacedPageId={replacedPageId}
      onDone={() => returnToPages(draft.id)}
    />
  );
}
