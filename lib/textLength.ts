/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}
