interface Sequenced {
  sequence: number;
}

export function getFirstSequence(messages: readonly Sequenced[]): number {
  return messages[0]?.sequence ?? 0;
}

export function getLastSequence(messages: readonly Sequenced[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/**
 * Joins two ascending, gapless ranges into one. If messages are missing between them, only the
 * later range is kept. Known messages keep their identity, so that their rows do not re-render.
 */
export function mergeRanges<Message extends Sequenced>(
  known: Message[],
  fetched: Message[],
): Message[] {
  if (fetched.length === 0) return known;
  if (known.length === 0 || getFirstSequence(fetched) > getLastSequence(known) + 1) return fetched;
  if (getFirstSequence(known) > getLastSequence(fetched) + 1) return known;

  const older = fetched.filter(({ sequence }) => sequence < getFirstSequence(known));
  const newer = fetched.filter(({ sequence }) => sequence > getLastSequence(known));
  return older.length + newer.length === 0 ? known : [...older, ...known, ...newer];
}
