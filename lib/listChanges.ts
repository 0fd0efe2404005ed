import type { Identified } from './records';

/**
 * Returns `next` with the items that left `previous` put back at their indices. If `hasMore`, the
 * trailing items of `previous` may just have moved to the next page, and do not count as removed.
 */
export function restoreRemovedItems<Item extends Identified>(
  previous: Item[],
  next: Item[],
  hasMore: boolean,
): Item[] {
  const nextIds = new Set(next.map(({ id }) => id));
  const endIndex = hasMore ? previous.findLastIndex(({ id }) => nextIds.has(id)) : previous.length;
  const items = [...next];
  previous.forEach((item, index) => {
    if (index < endIndex && !nextIds.has(item.id)) items.splice(index, 0, item);
  });
  return items;
}

/** Returns the ids of the items in `next` whose index held another item in `previous`. */
export function listShiftedIds(previous: Identified[], next: Identified[]): string[] {
  return next
    .filter(({ id }, index) => index < previous.length && previous[index]?.id !== id)
    .map(({ id }) => id);
}
