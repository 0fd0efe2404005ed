import { useEffect, useMemo, useState } from 'react';

import { useAccountStores, useCaseStore, useDraftStore } from '..';
import { createDraft, type Draft, getPageFilePath, type LocalPage } from './draft';

/** Returns the persisted draft, or else the one that the first change would create. */
export function useDraft(draftId: string): Draft {
  const draft = useDraftStore((state) => state.draftsById[draftId]);
  const storedCase = useCaseStore((state) => state.casesById[draftId]);
  return useMemo(() => draft ?? createDraft(draftId, storedCase), [draft, draftId, storedCase]);
}

/**
 * Returns the drafts that are shown in place of their case, newest first. A rescan is none of them,
 * nor is a draft whose case was handed over from another phone.
 */
export function useNewCaseDrafts(): Draft[] {
  const draftsById = useDraftStore((state) => state.draftsById);
  const casesById = useCaseStore((state) => state.casesById);
  return Object.values(draftsById)
    .filter((draft) => draft.values && !casesById[draft.id]?.handover)
    .reverse();
}

/** Returns the URI of a page's file: undefined while it is resolved, null if the file is gone. */
export function usePageUri(draftId: string, page: LocalPage): string | null | undefined {
  const { directory, adapters } = useAccountStores().scope;
  const path = getPageFilePath(directory, draftId, page);
  const [urisByPath, setUrisByPath] = useState<Record<string, string | null>>({});

  useEffect(() => {
    const storeUri = (uri: string | null) => setUrisByPath((uris) => ({ ...uris, [path]: uri }));
    adapters.files.resolveFileUri(path).then(storeUri, () => storeUri(null));
  }, [adapters, path]);

  return urisByPath[path];
}
