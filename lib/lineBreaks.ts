// The ends of the first parts of the long compounds in German employment law.
const COMPOUND_JOINT = /(ungs|schutz|Rechts|Gehalts|Schwer)(?=[a-zäöüß]{6})/g;

/** A copied e-mail or web address would be invalid with a soft hyphen. */
function hyphenateWord(word: string): string {
  return /[@/]/.test(word) ? word : word.replace(COMPOUND_JOINT, '$1\u00AD');
}

/**
 * Prepares a legal text from the server for narrow lines: keeps each § with its number, and lets
 * long German words break at a soft hyphen, since iOS does not hyphenate.
 */
export function addBreakHints(text: string): string {
  return text.replaceAll('§ ', '§\u00A0').replace(/\S+/g, hyphenateWord);
}
