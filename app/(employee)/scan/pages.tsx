import { PageReview } from '@/components/scan/PageReview';
import { useRouteDraft } from '@/components/scan/useRouteDraft';

export default function PagesScreen() {
  return <PageReview draft={useRouteDraft()} />;
}
