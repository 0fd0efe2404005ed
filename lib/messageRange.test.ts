import { mergeRanges } from './messageRange';

const buildRange = (sequences: number[]) => sequences.map((sequence) => ({ sequence }));

test.each([
  ['appends an adjacent range', [1, 2], [3], [1, 2, 3]],
  ['prepends an adjacent range', [3, 4], [1, 2], [1, 2, 3, 4]],
  ['holds an overlap once', [2, 3], [1, 2, 3, 4], [1, 2, 3, 4]],
  ['drops the known range before a gap', [1, 2], [4, 5], [4, 5]],
  ['ignores a fetched range before a gap', [4, 5], [1, 2], [4, 5]],
  ['keeps the known range if nothing was fetched', [1], [], [1]],
])('mergeRanges %s', (_name, known, fetched, expected) => {
  expect(mergeRanges(buildRange(known), buildRange(fetched))).toEqual(buildRange(expected));
});

test('a known message keeps its identity when it is fetched again', () => {
  const known = buildRange([1]);

  expect(mergeRanges(known, buildRange([1, 2]))[0]).toBe(known[0]);
});
