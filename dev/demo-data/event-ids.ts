export function createEventId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Fixed IDs, by which other demo data and screenshot scenarios refer to the demo events. */
export const DEMO_EVENT_IDS = {
  /** Public, hosted by `mina`, tomorrow. */
  firstBirthday: createEventId(1),
  /** For mutual contacts, hosted by `junho`; `jiwoo` is invited. */
  reunion: createEventId(2),
  /** Public, hosted by `han`, with a meeting link. */
  orientation: createEventId(3),
  /** Public, hosted by `seoyeon`; `jiwoo` is invited. */
  wedding: createEventId(4),
  /** Hosted by `dohyun`, in progress; `jiwoo` is invited. */
  funeral: createEventId(5),
  /** For chosen people, hosted by `jiwoo`; every member and non-member is invited. */
  seventiethBirthday: createEventId(6),
  /** Private, hosted by `jiwoo`. */
  appointment: createEventId(7),
  /** Public, hosted by `jiwoo`, ended. */
  housewarming: createEventId(8),
  /** Private, hosted by `jiwoo`; repeats by the lunar calendar. */
  yearlyBirthday: createEventId(11),
};
