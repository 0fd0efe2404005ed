export interface MandateFilter {
  search: string;
  mine: boolean;
  unread: boolean;
}

interface Mandate {
  clientName: string;
  employerName: string | null;
  reference: string;
  acceptedByUserId: string | null;
  unreadCount: number;
}

export const EMPTY_FILTER: MandateFilter = { search: '', mine: false, unread: false };

export function isFilterActive({ search, mine, unread }: MandateFilter): boolean {
  return mine || unread || search.trim() !== '';
}

/** Applies the filter of `GET /firm/cases` to the mandates that are stored on the phone. */
export function filterMandates<Item extends Mandate>(
  mandates: Item[],
  { search, mine, unread }: MandateFilter,
  lawyerId: string | undefined,
): Item[] {
  const words = search.normalize().toLowerCase().split(/\s+/);
  return mandates.filter(({ clientName, employerName, reference, ...mandate }) => {
    const text = [clientName, employerName, reference].join(' ').toLowerCase();
    return (
      (!mine || mandate.acceptedByUserId === lawyerId) &&
      (!unread || mandate.unreadCount > 0) &&
      words.every((word) => text.includes(word))
    );
  });
}
