import { Redirect } from 'expo-router';
import { useState } from 'react';

import { DetailsForm } from '@/components/details/DetailsForm';
import { showSubmittedDraft } from '@/components/scan/routes';
import { useRouteDraft } from '@/components/scan/useRouteDraft';

export default function DetailsScreen() {
  // The form owns the values from here on, and a fast upload removes the draft before it closes.
  const [draft] = useState(useRouteDraft());
  if (!draft.values || draft.pages.length === 0) return <Redirect href="/" />;
  return (
    <DetailsForm
      draft={draft}
      initialValues={draft.values}
      onSubmitted={() => showSubmittedDraft(draft)}
    />
  );
}
