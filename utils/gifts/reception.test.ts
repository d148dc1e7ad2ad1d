import { createI18n } from '@/locales/create-i18n';
import { buildGift } from '@/tests/support/gift-builders';

import { buildReceptionCsv, listDesks, listEnvelopes, suggestAmounts } from './reception';

it('offers a small typed number in units of 10,000', () => {
  expect(suggestAmounts(15)).toEqual([150_000, 50_000, 100_000, 200_000]);
});

it('escapes a name that a spreadsheet would evaluate', () => {
  const envelope = { ...buildGift({ counterpartName: '=1+1' }), envelopeNumber: 1 };

  expect(buildReceptionCsv(createI18n('en'), [envelope])).toContain(`1,"'=1+1",`);
});

describe('the desk of an event', () => {
  const desk = { date: '2024-05-18', category: 'wedding', eventId: 'first' } as const;
  const ownEnvelope = buildGift({ ...desk, envelopeNumber: 1 });
  const otherEventEnvelope = buildGift({ ...desk, eventId: 'second', envelopeNumber: 1 });
  const unlinkedEnvelope = buildGift({ ...desk, eventId: null, envelopeNumber: 2 });

  it('keeps its envelopes after the date of the event changes', () => {
    expect(listEnvelopes([ownEnvelope], { ...desk, date: '2024-05-19' })).toEqual([ownEnvelope]);
  });

  it('excludes another event of the same date and category', () => {
    expect(listEnvelopes([otherEventEnvelope], desk)).toEqual([]);
  });

  it('includes an envelope of the same date and category without an event', () => {
    expect(listEnvelopes([unlinkedEnvelope], desk)).toEqual([unlinkedEnvelope]);
  });

  it('is listed once per event', () => {
    const summaries = listDesks([unlinkedEnvelope, ownEnvelope, otherEventEnvelope], 5);

    expect(summaries.map((summary) => summary.desk.eventId)).toEqual(['first', 'second']);
  });

  it('is listed with the envelopes that it shows after the date changes', () => {
    const laterEnvelope = buildGift({ ...desk, date: '2024-05-19', envelopeNumber: 3 });

    expect(listDesks([laterEnvelope, unlinkedEnvelope, ownEnvelope], 5)).toMatchObject([
      { desk: { date: '2024-05-19', eventId: 'first' }, envelopeCount: 2 },
      { desk: { date: '2024-05-18', eventId: null }, envelopeCount: 2 },
    ]);
  });
});
