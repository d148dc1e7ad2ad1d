export interface CalendarEntry {
  title: string;
  /** When `allDay` is true: any time of the first day in the device's time zone. */
  startAt: Date;
  /** When `allDay` is true: any time of the last day in the device's time zone. */
  endAt: Date;
  allDay: boolean;
  location?: string;
  notes?: string;
  url?: string;
}

/** `closed`: the user cancelled, or the platform (Android) does not report the outcome. */
type CalendarResult = 'saved' | 'closed' | 'denied';

export interface CalendarGateway {
  /** Opens the system's event form, prefilled with `entry`. */
  addEvent: (entry: CalendarEntry) => Promise<CalendarResult>;
}
