import { useEffect, useState } from 'react';

import { ignoreApiError } from '@/api/errors';
import { getFirmCoverage } from '@/api/generated';
import { postcodeSchema } from '@/lib/handover';
import { useApi, useConnectionStore } from '@/store';

/** How many firms would see the case with the typed postcode. Undefined until that is known. */
export function useFirmCount(caseId: string, postcodeText: string): number | undefined {
  const { client } = useApi();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [countsByPostcode, setCountsByPostcode] = useState<Record<string, number>>({});
  const postcode = postcodeSchema.safeParse(postcodeText).data;

  useEffect(() => {
    if (!postcode || !isOnline) return;
    // The count is no precondition: after the handover the waiting state shows it too.
    getFirmCoverage({ client, path: { case_id: caseId }, query: { postcode } }).then(
      ({ data }) => setCountsByPostcode((counts) => ({ ...counts, [postcode]: data.firmCount })),
      ignoreApiError,
    );
  }, [caseId, client, isOnline, postcode]);

  return postcode === undefined ? undefined : countsByPostcode[postcode];
}
