import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';

import type { VerifiedAccount } from '@/dev/server/accounts';
import type { DevApi } from '@/dev/server/dev-api';

import type { DemoMemberName, DemoNonMemberName } from './people';

/** The computer's zone, so that a lunch is at noon for whoever runs the demo. */
export const DEMO_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** What each feature's loader receives. Every member has saved every other person's number. */
export interface DemoContext {
  server: DevApi;
  members: Record<DemoMemberName, VerifiedAccount>;
  nonMembers: Record<DemoNonMemberName, { name: string; phoneE164: string; phoneHash: string }>;
  /** Selects the text in the language of the demo data. */
  localize: (korean: string, english: string) => string;
}

/** Returns the timestamp of a wall time, `HH:mm`, `dayOffset` days from today. */
export function getDemoTime(dayOffset: number, wallTime: string): string {
  const day = addDays(TZDate.tz(DEMO_TIME_ZONE), dayOffset);
  return new Date(parse(wallTime, 'HH:mm', day)).toISOString();
}

/** Returns the `dayOffset` of the Saturday that is `weekOffset` weeks after this week's. */
export function getSaturdayOffset(weekOffset: number): number {
  return 6 - TZDate.tz(DEMO_TIME_ZONE).getDay() + 7 * weekOffset;
}
