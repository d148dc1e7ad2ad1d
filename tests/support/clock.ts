import { differenceInSeconds } from 'date-fns';

import type { DevApi } from '@/dev/server/dev-api';

const START_TIME = '2080-05-01T10:00:00+09:00';

/**
 * Starts the clocks of the server and the devices at `START_TIME`, for the tests of the calling
 * file. Returns the function that advances both and runs the jobs.
 */
export function setUpClock(server: DevApi): (minuteCount: number) => Promise<void> {
  const getSystemTime = Date.now;
  let offsetMs = 0;

  async function advanceSeconds(secondCount: number): Promise<void> {
    offsetMs += secondCount * 1000;
    await server.advanceClock(secondCount);
    await server.runJobs();
  }

  beforeAll(() => {
    // Not a spy, which would record every call.
    Date.now = () => getSystemTime() + offsetMs;
    return advanceSeconds(differenceInSeconds(START_TIME, getSystemTime()));
  });
  return (minuteCount) => advanceSeconds(minuteCount * 60);
}
