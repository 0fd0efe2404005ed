import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

test('a double tap runs the action once', async () => {
  const action = jest.fn(async () => {});
  const { result } = renderHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a successful retry clears the error', async () => {
  const action = jest.fn().mockRejectedValueOnce('network');
  const { result } = renderHook(() => useAsyncAction(action));
  await act(() => result.current.run());
  expect(result.current.error).toBe('network');

  await act(() => result.current.run());

  expect(result.current.error).toBeNull();
});
