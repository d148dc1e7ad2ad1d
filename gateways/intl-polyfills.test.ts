import './intl-polyfills';

import { tzOffset } from '@date-fns/tz';

jest.mock('./device-state', () => ({ localeGateway: { getTimeZone: () => 'America/Denver' } }));

describe('the Intl polyfills', () => {
  it.each([
    ['Asia/Seoul', 540],
    ['America/New_York', -240],
    ['Asia/Kathmandu', 345],
    ['UTC', 0],
  ])('give the summer offset of %s', (timeZone, expectedMinutes) => {
    expect(tzOffset(timeZone, new Date('2030-07-01T00:00:00Z'))).toBe(expectedMinutes);
  });

  it('use the zone of the device by default', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Denver');
  });

  it('know that Korean has no singular', () => {
    expect(new Intl.PluralRules('ko').select(1)).toBe('other');
  });
});
