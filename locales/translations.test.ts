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
});
