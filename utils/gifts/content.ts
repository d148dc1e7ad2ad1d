import type { Gift } from '@/types/gifts';

/** Returns only the fields of a record. An empty one is undefined, so that JSON omits it. */
export function toGift(source: Gift): Gift {
  return {
    id: source.id,
    version: source.version,
    direction: source.direction,
    counterpartName: source.counterpartName,
    affiliation: source.affiliation || undefined,
    amountKRW: source.amountKRW,
    method: source.method,
    date: source.date,
    category: source.category,
    eventId: source.eventId ?? undefined,
    eventTitle: source.eventTitle || undefined,
    note: source.note || undefined,
    isBusinessExpense: (source.direction === 'given' && source.isBusinessExpense) || undefined,
    envelopeNumber: source.envelopeNumber ?? undefined,
    mealTicketCount: source.mealTicketCount ?? undefined,
  };
}

/** Ignores `eventId`, which the server clears when the event is gone. */
export function hasSameContent(first: Gift, second: Gift): boolean {
  const serialize = (gift: Gift) => JSON.stringify(toGift({ ...gift, version: 0, eventId: null }));
  return serialize(first) === serialize(second);
}
