import { getMorningSendTime, planInvitations } from './invitation-plan';

describe('planInvitations', () => {
  const contactsByHash = new Map(
    ['member', 'first', 'second'].map((phoneHash, index) => [
      phoneHash,
      { name: '', phoneHash, phoneE164: `+82105550010${index}` },
    ]),
  );

  function createPlan(phoneHashes: string[], remainingCount = 500) {
    const pendingInvitees = phoneHashes.map(
      (phoneHash) => ({ phoneHash, channel: phoneHash === 'member' ? 'push' : 'sms' }) as const,
    );
    const smsQuota = { remainingCount, delayedCount: 0, nextReleaseAt: null };
    return planInvitations({ pendingInvitees, smsQuota }, contactsByHash);
  }

  it('includes a number only for a non-member', () => {
    expect(createPlan(['member', 'first']).recipients).toEqual([
      { phoneHash: 'member' },
      { phoneHash: 'first', phoneE164: '+821055500101' },
    ]);
  });

  it('leaves out a non-member whose number the device lacks', () => {
    expect(createPlan(['unknown'])).toMatchObject({ recipients: [], missingNumberCount: 1 });
  });

  it('leaves out the non-members past the quota and keeps the members', () => {
    const plan = createPlan(['first', 'second', 'member'], 1);

    expect(plan).toMatchObject({ pushCount: 1, smsCount: 1, overQuotaCount: 1 });
  });
});

describe('getMorningSendTime', () => {
  const event = {
    category: 'wedding',
    funeral: null,
    startAt: '2030-06-01T12:00:00+09:00',
    endAt: '2030-06-03T12:00:00+09:00',
  } as const;

  it.each([
    ['2030-05-01T20:59:59+09:00', null],
    ['2030-05-01T21:00:00+09:00', '2030-05-01T23:00:00.000Z'],
    ['2030-05-02T07:59:59+09:00', '2030-05-01T23:00:00.000Z'],
    ['2030-05-02T08:00:00+09:00', null],
  ])('at %s returns %s', (time, expected) => {
    expect(getMorningSendTime(event, Date.parse(time), 'Asia/Seoul')).toBe(expected);
  });

  it('returns 08:00 local time across a daylight-saving change', () => {
    const time = Date.parse('2030-03-09T22:00:00-05:00');

    expect(getMorningSendTime(event, time, 'America/New_York')).toBe('2030-03-10T12:00:00.000Z');
  });

  it('returns null on the night before a departure at 07:00', () => {
    const funeral = { departureAt: '2030-06-03T07:00:00+09:00' };
    const funeralEvent = { ...event, category: 'funeral', funeral } as const;
    const time = Date.parse('2030-06-02T22:00:00+09:00');

    expect(getMorningSendTime(funeralEvent, time, 'Asia/Seoul')).toBeNull();
  });

  it.each([
    ['wedding', null],
    ['funeral', '2030-06-01T23:00:00.000Z'],
  ] as const)('for a %s that has started returns %s', (category, expected) => {
    const time = Date.parse('2030-06-02T03:10:00+09:00');

    expect(getMorningSendTime({ ...event, category }, time, 'Asia/Seoul')).toBe(expected);
  });
});
