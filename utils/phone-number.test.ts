import {
  formatPhoneNumber,
  getDefaultRegion,
  normalizePhoneNumber,
  normalizePhoneNumbers,
} from './phone-number';

const MOBILE = '+821023456789';
const SECOND_MOBILE = '+821034567890';

describe('normalizePhoneNumbers', () => {
  it.each([
    '010-2345-6789',
    '01023456789',
    '010.2345.6789',
    '010/2345/6789',
    '010)2345-6789',
    '(010) 2345 6789',
    '010\u20132345\u20136789',
    '+82 010-2345-6789',
    '+82 (0)10 2345 6789',
    '(+82) 10-2345-6789',
    '821023456789',
    '82-010-2345-6789',
    '1023456789',
    "'01023456789",
    'tel:+82-10-2345-6789',
    '\u202a+82 10\u20112345\u20116789\u202c',
    '\ufeff010\u200b2345\u200b6789',
    '010\u202f2345\u202f6789',
    '０１０－２３４５－６７８９',
    '*23#010-2345-6789',
    '*2301023456789',
    '#31#01023456789',
    '*28101023456789',
    '*77 010-2345-6789',
    '01023456789#',
    '010-2345-6789,,123#',
    '010-2345-6789,,1034567890#',
    '010-2345-6789;1234',
    '010-2345-6789p123',
    '휴대폰: 010-2345-6789 (회사)',
    '010-2345-6789 / +82 10 2345 6789',
    '001 82 10 2345 6789',
    '002-82-10-2345-6789',
    '0082 10 2345 6789',
  ])('reads %j as one Korean mobile number', (text) => {
    expect(normalizePhoneNumbers(text, 'KR')).toEqual([MOBILE]);
  });

  it.each([
    ['010-1234-5678', '+821012345678'],
    ['011-234-5678', '+82112345678'],
    ['02-345-6789 내선 12', '+8223456789'],
    ['02-345-6789 ext. 12', '+8223456789'],
    ['02-345-6789~90', '+8223456789'],
    ['0082 31 234 5678', '+82312345678'],
    ['0507-1234-5678', '+8250712345678'],
    ['070-7123-4567', '+827071234567'],
    ['＋1 202 555 0123', '+12025550123'],
    ['00700 1 202 555 0123', '+12025550123'],
    ['001 44 20 7946 0958', '+442079460958'],
    ['0081 90 1234 5678', '+819012345678'],
  ])('reads %j as %s', (text, expected) => {
    expect(normalizePhoneNumbers(text, 'KR')).toEqual([expected]);
  });

  it.each([
    '010-2345-6789 / 010-3456-7890',
    '01023456789/01034567890',
    '01023456789,01034567890',
    '01023456789;01034567890',
    '010-2345-6789 010-3456-7890',
    '010 2345 6789 010 3456 7890',
    '민지 010 2345 6789\r\n준호 010 3456 7890',
    '010-2345-6789 또는 010-3456-7890',
  ])('reads both numbers of %j', (text) => {
    expect(normalizePhoneNumbers(text, 'KR')).toEqual([MOBILE, SECOND_MOBILE]);
  });

  it.each(['', '114', '8.21023E+11', '8.21023456789E+11', '2345-6789', '010-2345', '*23#', '없음'])(
    'skips %j',
    (text) => {
      expect(normalizePhoneNumbers(text, 'KR')).toEqual([]);
    },
  );

  it('reads a national number in the given region', () => {
    expect(normalizePhoneNumbers('(202) 555-0123', 'US')).toEqual(['+12025550123']);
  });
});

describe('normalizePhoneNumber', () => {
  it('returns null for two numbers', () => {
    expect(normalizePhoneNumber('010-2345-6789 / 010-3456-7890', 'KR')).toBeNull();
  });
});

describe('getDefaultRegion', () => {
  it.each([
    ['+12025550123', 'US'],
    [null, 'KR'],
  ])('maps the own number %s to %s', (phoneE164, expected) => {
    expect(getDefaultRegion(phoneE164)).toBe(expected);
  });
});

describe('formatPhoneNumber', () => {
  it.each([
    [MOBILE, '010-2345-6789'],
    ['+12025550123', '+1 202 555 0123'],
  ])('formats %s as %s in Korea', (phoneE164, expected) => {
    expect(formatPhoneNumber(phoneE164, 'KR')).toBe(expected);
  });
});
