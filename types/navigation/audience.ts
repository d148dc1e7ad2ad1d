export type AudienceList = 'share' | 'invite';

export interface AudienceRequest {
  list: AudienceList;
  selectedHashes: string[];
  /** Omitted for an event that is not saved yet. */
  eventId?: string;
}

export type AudienceParamList = {
  /** Open it with `useAudiencePicker`, which returns the selection. */
  AudiencePicker: AudienceRequest;
};
