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
  sendScheduledInvitations,
  updateInvitationCard,
} from '@/types/generated';
import { InvitationSelectionSchema } from '@/types/generated/schemas.gen';
import { applyListChanges, type ListChanges } from '@/utils/list-changes';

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

export function useInvitationDraftQuery(eventId: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: invitationKeys.draft(eventId),
    queryFn: async () =>
      (await getInvitationDraft({ client: apiClient, path: { id: eventId } })).data,
    enabled: useCurrentUser().verified,
  });
}

export function useInvitationsQuery(eventId: string) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: invitationKeys.results(eventId),
    queryFn: async () => {
      const query = { limit: MAX_INVITATIONS };
      return (await listInvitations({ client: apiClient, path: { id: eventId }, query })).data
        .items;
    },
  });
}

/** Applies the changes to the latest version of the event, so that they overwrite no other edit. */
export function useUpdateInviteListMutation(eventId: string) {
  const { apiClient } = useServices();
  const saveEvent = useSaveEventMutation();
  return useMutation({
    mutationFn: async (changes: ListChanges) => {
      const { data: event } = await getEvent({ client: apiClient, path: { id: eventId } });
      const values = toEventFormValues(event);
      const input = { ...values, inviteList: applyListChanges(values.inviteList, changes) };
      await saveEvent.mutateAsync({ id: eventId, input, version: event.version });
    },
  });
}

export function useUpdateCardMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationKey: CARD_MUTATION_KEY,
    // A scope runs its mutations in order, so the last choice is the one that is saved.
    scope: { id: eventId },
    mutationFn: (body: InvitationCardInput) =>
      updateInvitationCard({ client: apiClient, path: { id: eventId }, body }),
    onSuccess: ({ data }) => queryClient.setQueryData(invitationKeys.draft(eventId), data),
  });
}

export function useIsUpdatingCard(): boolean {
  return useIsMutating({ mutationKey: CARD_MUTATION_KEY }) > 0;
}

export function useSendInvitationsMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (body: SendInvitationsRequest) =>
      sendInvitations({ client: apiClient, path: { id: eventId }, body }),
    // A refusal also refetches, because it means that the quota in the draft is stale.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: invitationKeys.event(eventId) }),
  });
}

const resendOperations = { retry: retryInvitations, send_as_text: sendInvitationsAsText };

interface ResendVariables {
  action: keyof typeof resendOperations;
  invitationIds: string[];
}

export function useResendInvitationsMutation(eventId: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ action, invitationIds }: ResendVariables) =>
      resendOperations[action]({
        client: apiClient,
        path: { id: eventId },
        body: { invitationIds },
      }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: invitationKeys.event(eventId) }),
  });
}

export function useSendScheduledInvitationsMutation(id: string) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    mutationFn: () => sendScheduledInvitations({ client: apiClient, path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: invitationKeys.event(id) }),
  });
}
