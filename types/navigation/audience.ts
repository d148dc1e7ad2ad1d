import type { Category } from '@/types/generated';

export type AudienceList = 'share' | 'invite';

export interface AudienceRequest {
  list: AudienceList;
  selectedHashes: string[];
  /** An unsaved edit of `selectedHashes`, from which the picker starts. */
  draftHashes?: string[];
  /** A funeral has its own wording and palette. */
  category?: Category;
  /** Omitted for an event that is not saved yet. */
  eventId?: string;
}

export type AudienceParamList = {
  /** Open it with `useAudiencePicker`, which returns the selection. */
  AudiencePicker: AudienceRequest;
};
