import type { Attendee, RsvpAnswer } from '@/types/generated';
import { RsvpAnswerSchema } from '@/types/generated/schemas.gen';

export const MAX_ADDITIONAL_GUESTS = RsvpAnswerSchema.properties.additionalGuestCount.maximum;

export type RsvpFormValues = Required<RsvpAnswer>;

/** The answer fields that an `Rsvp` and an `Attendee` share. */
export type PartialRsvpAnswer = Partial<Pick<Attendee, keyof RsvpAnswer>>;

export function toRsvpFormValues(answer: PartialRsvpAnswer = {}): RsvpFormValues {
  return {
    status: answer.status ?? 'yes',
    additionalGuestCount: answer.additionalGuestCount ?? 0,
    side: answer.side ?? null,
    hasMeal: answer.hasMeal ?? null,
  };
}
