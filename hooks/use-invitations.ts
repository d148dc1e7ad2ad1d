import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services-provider';
import { toEventFormValues } from '@/schema/event-form-values';
import {
  getEvent,
  getInvitationDraft,
  type InvitationCardInput,
  listInvitations,
  retryInvitations,
  sendInvitations,
  sendInvitationsAsText,
  type SendInvitationsRequest,
  updateInvitationCard,
} from '@/types/generated';
import { InvitationSelectionSchema } from '@/types/generated/schemas.gen';

import { eventKeys, useSaveEventMutation } from './use-events';
import { useCurrentUser } from './use-session';

const MAX_INVITATIONS = InvitationSelectionSchema.properties.invitationIds.maxItems;
const CARD_MUTATION_KEY = ['invitationCard'];

// Saving an event changes its invite list and its SMS text, so these keys extend `eventKeys.lists`.
export const invitationKeys = {
  event: (eventId: string) => [...eventKeys.lists, 'invitations', eventId],
  draft: (eventId: string) => [...invitationKeys.event(eventId), 'draft'],
  results: (eventId: string) => [...invitationKeys.event(eventId), 'results'],
};

export function useInvitationDraftQuery(id: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: invitationKeys.draft(id),
    queryFn: async () => (await getInvitationDraft({ client: apiClient, path: { id } })).data,
    enabled: useCurrentUser().verified,
  });
}

export function useInvitationsQuery(id: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: invitationKeys.results(id),
    queryFn: async () => {
      const query = { limit: MAX_INVITATIONS };
      return (await listInvitations({ client: apiClient, path: { id }, query })).data.items;
    },
  });
}

export interface InviteListChanges {
  addedHashes: string[];
  removedHashes: string[];
}

/** Applies the changes to the latest version of the event, so that they overwrite no other edit. */
export function useUpdateInviteListMutation(id: string) {
  const { apiClient } = useServices();
  const saveEvent = useSaveEventMutation();
  return useMutation({
    mutationFn: async ({ addedHashes, removedHashes }: InviteListChanges) => {
      const { data: event } = await getEvent({ client: apiClient, path: { id } });
      const values = toEventFormValues(event);
      const keptHashes = values.inviteList.filter((hash) => !removedHashes.includes(hash));
      const input = { ...values, inviteList: [...new Set([...keptHashes, ...addedHashes])] };
      await saveEvent.mutateAsync({ id, input, version: event.version });
    },
  });
}

export function useUpdateCardMutation(id: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationKey: CARD_MUTATION_KEY,
    // A scope runs its mutations in order, so the last choice is the one that is saved.
    scope: { id },
    mutationFn: (body: InvitationCardInput) =>
      updateInvitationCard({ client: apiClient, path: { id }, body }),
    onSuccess: ({ data }) => queryClient.setQueryData(invitationKeys.draft(id), data),
  });
}

export function useIsUpdatingCard(): boolean {
  return useIsMutating({ mutationKey: CARD_MUTATION_KEY }) > 0;
}

export function useSendInvitationsMutation(id: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (body: SendInvitationsRequest) =>
      sendInvitations({ client: apiClient, path: { id }, body }),
    // A refusal also refetches, because it means that the quota in the draft is stale.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: invitationKeys.event(id) }),
  });
}

const resendOperations = { retry: retryInvitations, send_as_text: sendInvitationsAsText };

interface ResendVariables {
  action: keyof typeof resendOperations;
  invitationIds: string[];
}

export function useResendInvitationsMutation(id: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ action, invitationIds }: ResendVariables) =>
      resendOperations[action]({ client: apiClient, path: { id }, body: { invitationIds } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: invitationKeys.event(id) }),
  });
}
