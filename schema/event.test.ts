import { subMonths } from 'date-fns';
import { validateYupSchema, yupToFormErrors } from 'formik';

import { createI18n } from '@/locales/create-i18n';

import { createEventSchema } from './event';
import { createEventFormValues, type EventFormValues, toEventInput } from './event-form-values';

const validValues = { ...createEventFormValues('Asia/Seoul', []), title: 'Dinner' };
const oldStartAt = subMonths(Date.now(), 13).toISOString();

async function listInvalidFields(changes: Partial<EventFormValues>, savedStartAt?: string) {
  const schema = createEventSchema(createI18n('en'), savedStartAt);
  return validateYupSchema({ ...validValues, ...changes }, schema).then(
    () => [],
    (error) => Object.keys(yupToFormErrors(error)),
  );
}

describe('createEventSchema', () => {
  it.each([
    ['80 emoji', '🎉'.repeat(80)],
    ['80 decomposed syllables', '한'.repeat(80).normalize('NFD')],
    ['80 letters between spaces', ` ${'a'.repeat(80)} `],
  ])('accepts a title of %s', async (_name, title) => {
    expect(await listInvalidFields({ title })).toEqual([]);
  });

  it.each([
    ['spaces', '   '],
    ['81 letters', 'a'.repeat(81)],
  ])('rejects a title of %s', async (_name, title) => {
    expect(await listInvalidFields({ title })).toEqual(['title']);
  });

  it.each(['zoom.us/j/123', ' https://meet.example.com/a ', 'Https://zoom.us/j/1', ' '])(
    'accepts the meeting link "%s"',
    async (meetingUrl) => {
      expect(await listInvalidFields({ meetingUrl })).toEqual([]);
    },
  );

  it.each(['http://zoom.us/j/123', 'javascript:alert(1)', 'join at zoom.us', 'https://'])(
    'rejects the meeting link "%s"',
    async (meetingUrl) => {
      expect(await listInvalidFields({ meetingUrl })).toEqual(['meetingUrl']);
    },
  );

  it('rejects a start that is edited to more than a year ago', async () => {
    expect(await listInvalidFields({ startAt: oldStartAt }, validValues.startAt)).toEqual([
      'startAt',
    ]);
  });

  it('accepts an unchanged start of more than a year ago', async () => {
    expect(await listInvalidFields({ startAt: oldStartAt }, oldStartAt)).toEqual([]);
  });

  it('rejects the selected visibility with an empty share list', async () => {
    expect(await listInvalidFields({ visibility: 'selected' })).toEqual(['shareList']);
  });
});

describe('toEventInput', () => {
  it('adds the https scheme to a meeting link without one', () => {
    const input = toEventInput({ ...validValues, meetingUrl: 'zoom.us/j/123' });

    expect(input.meetingUrl).toBe('https://zoom.us/j/123');
  });
});
