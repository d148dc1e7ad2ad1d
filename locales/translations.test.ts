import { createI18n } from './create-i18n';
import * as en from './en';
import * as ko from './ko';

/** Maps each key path to the sorted names of its interpolation variables. */
function listVariables(resource: object, prefix = ''): [string, string[]][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return listVariables(value, `${prefix}${key}.`);
    const names = new Set(value.match(/(?<={{)\w+/g));
    return key.endsWith('_one') ? [] : [[prefix + key, [...names].sort()]];
  });
}

describe('translations', () => {
  it('use the same keys and variables in Korean and English', () => {
    expect(Object.fromEntries(listVariables(ko))).toEqual(Object.fromEntries(listVariables(en)));
  });

  it.each([
    ['invitations:sendCount', 'Send 1 invitation'],
    ['notifications:activity.rsvps', '1 new RSVP'],
    ['notifications:activity.guestbook_entries', '1 new guestbook entry'],
  ] as const)('keep the singular of %s for the category other', (key, expected) => {
    expect(createI18n('en').t(key, { count: 1, context: 'other' })).toBe(expected);
  });
});
