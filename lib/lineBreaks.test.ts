import { addBreakHints } from './lineBreaks';

test('a § stays on the line of its number', () => {
  expect(addBreakHints('nach § 4 KSchG')).toBe('nach §\u00A04 KSchG');
});

test.each([
  ['Kündigungsschutzgesetz', 'Kündigungs-schutz-gesetz'],
  ['Rechtsantragstelle', 'Rechts-antragstelle'],
  ['Kündigungsfrist', 'Kündigungsfrist'],
  ['des Mutterschutzes', 'des Mutterschutzes'],
  ['datenschutzbeauftragte@example.com', 'datenschutzbeauftragte@example.com'],
])('%s may break as %s', (word, expected) => {
  expect(addBreakHints(word).replaceAll('\u00AD', '-')).toBe(expected);
});
