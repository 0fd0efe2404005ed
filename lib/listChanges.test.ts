import { listShiftedIds, restoreRemovedItems } from './listChanges';

const toItems = (ids: string) => [...ids].map((id) => ({ id }));

test.each([
  ['abc', 'ac', false, 'abc'],
  ['abc', 'a', false, 'abc'],
  ['abc', 'acd', true, 'abcd'],
  ['abc', 'xab', true, 'xab'],
])('from %s to %s with hasMore %s the rows are %s', (previous, next, hasMore, expected) => {
  expect(restoreRemovedItems(toItems(previous), toItems(next), hasMore)).toEqual(toItems(expected));
});

test.each([
  ['abc', 'ac', ['c']],
  ['ab', 'xab', ['x', 'a']],
  ['ab', 'abc', []],
])('from %s to %s the shifted ids are %j', (previous, next, expected) => {
  expect(listShiftedIds(toItems(previous), toItems(next))).toEqual(expected);
});
