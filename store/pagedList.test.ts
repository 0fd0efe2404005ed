import { createPagedList } from './pagedList';

const createItems = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `${index}` }));

function createList(itemCount: number) {
  const fetchPage = jest.fn(async ({ cursor = '0', limit }) => {
    const endIndex = Number(cursor) + limit;
    const items = createItems(itemCount).slice(Number(cursor), endIndex);
    return { data: { items, nextCursor: endIndex < itemCount ? `${endIndex}` : null } };
  });
  return { fetchPage, getState: createPagedList(fetchPage).getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a refresh keeps all loaded pages', async () => {
  const { getState } = createList(500);
  await getState().refresh();
  await getState().loadMore();

  await getState().refresh();

  expect(getState().items).toHaveLength(100);
});

test('a burst of invalidations causes one request', async () => {
  const { fetchPage, getState } = createList(3);
  await getState().refresh();
  fetchPage.mockClear();

  for (let count = 0; count < 100; count += 1) getState().invalidate();
  await jest.runAllTimersAsync();

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('an invalidation during a refresh causes another', async () => {
  const { fetchPage, getState } = createList(3);
  await getState().refresh();
  fetchPage.mockClear().mockImplementationOnce(async () => {
    getState().invalidate();
    return { data: { items: [], nextCursor: null } };
  });

  getState().invalidate();
  await jest.runAllTimersAsync();

  expect(getState().items).toHaveLength(3);
});

test('a failed refresh keeps the items', async () => {
  const { fetchPage, getState } = createList(3);
  await getState().refresh();
  fetchPage.mockRejectedValueOnce(new Error('failed'));

  await getState().refresh();

  expect(getState()).toMatchObject({ items: createItems(3), error: { code: 'unknown' } });
});

test('a response that arrives after a reset is dropped', async () => {
  const { getState } = createList(3);
  const refresh = getState().refresh();

  getState().reset();
  await refresh;

  expect(getState().items).toEqual([]);
});
