export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Follows a list's cursor to its end. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string }) => Promise<{ data: CursorPage<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ cursor });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
