import { renderHook } from '@testing-library/react-native';

import { CHECK_INTERVAL_MS, useEndedEventCheck } from './use-ended-event-check';

const HOUR_MS = 3_600_000;
const EVENTS = [{ endAt: '2031-01-01T00:00:00Z' }, { endAt: '2030-06-01T13:00:00Z' }];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2030-06-01T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('calls onEnded only after the earliest endAt', () => {
  const onEnded = jest.fn();
  renderHook(() => useEndedEventCheck(EVENTS, onEnded));
  jest.advanceTimersByTime(HOUR_MS);
  expect(onEnded).not.toHaveBeenCalled();

  jest.advanceTimersByTime(CHECK_INTERVAL_MS);

  expect(onEnded).toHaveBeenCalledTimes(1);
});
