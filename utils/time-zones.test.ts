import { tzOffset } from '@date-fns/tz';

import { listTimeZones } from './time-zones';

describe('listTimeZones', () => {
  it.each(['2026-01-15', '2026-07-15'])('covers every offset that is in use on %s', (date) => {
    const getOffset = (timeZone: string) => tzOffset(timeZone, new Date(date));
    const listedOffsets = listTimeZones([]).map(getOffset);

    const uncoveredZones = Intl.supportedValuesOf('timeZone').filter(
      (timeZone) => !listedOffsets.includes(getOffset(timeZone)),
    );

    expect(uncoveredZones).toEqual([]);
  });
});
