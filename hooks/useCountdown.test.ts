import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown';

test('time during which timers were suspended counts', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 20_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSec).toBe(9);
});

test('restartCountdown counts down again after the countdown has ended', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(40_000));

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(2000));

  expect(result.current.remainingSec).toBe(28);
});
