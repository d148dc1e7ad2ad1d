/** What a user reports, and whose author they can block: an event or one of its guestbook entries. */
export interface SafetyTarget {
  eventId: string;
  guestbookEntryId?: string;
  authorName: string;
  /** False for an author without an account. */
  canBlock: boolean;
}
