import { AppState } from 'react-native';

import { CommandError } from '@/domain/errors';

import { keepSubscribed } from './keepSubscribed';

function subscribe() {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const liveQuery = jest.fn(() => jest.fn());
  const stop = keepSubscribed(liveQuery, { onData: jest.fn(), onError: jest.fn() });
  const failListener = () => liveQuery.mock.lastCall[0].onError(new CommandError('serverFailed'), true);
  return { liveQuery, stop, failListener, setAppState: addEventListener.mock.lastCall[1] };
}

test('a failed listener resubscribes after a second', () => {
  const { liveQuery, failListener } = subscribe();

  failListener();
  jest.advanceTimersByTime(1000);

  expect(liveQuery).toHaveBeenCalledTimes(2);
});

test('a second failure waits longer', () => {
  const { liveQuery, failListener } = subscribe();
  failListener();
  jest.advanceTimersByTime(1000);

  failListener();
  jest.advanceTimersByTime(1500);

  expect(liveQuery).toHaveBeenCalledTimes(2);
});

test('returning to the foreground resubscribes', () => {
  const { liveQuery, setAppState } = subscribe();

  setAppState('active');

  expect(liveQuery).toHaveBeenCalledTimes(2);
});

test('several failures of one subscription resubscribe once', () => {
  const { liveQuery, failListener } = subscribe();

  failListener();
  failListener();
  jest.advanceTimersByTime(60_000);

  expect(liveQuery).toHaveBeenCalledTimes(2);
});

test('stopping cancels a pending retry', () => {
  const { liveQuery, failListener, stop } = subscribe();
  failListener();

  stop();
  jest.advanceTimersByTime(60_000);

  expect(liveQuery).toHaveBeenCalledTimes(1);
});
