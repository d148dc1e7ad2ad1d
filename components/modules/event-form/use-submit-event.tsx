import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticePreview } from '@/components/modules/notifications/notice-preview';
import { useConfirm } from '@/hooks/use-confirm';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { createEventQueryOptions, useSaveEventMutation } from '@/hooks/use-events';
import { useRequireVerification } from '@/hooks/use-verification';
import { useServices } from '@/providers/services-provider';
import { mayNotifyGuests } from '@/schema/event-form-values';
import { hasErrorCode } from '@/services/api-error';
import type { Event, EventInput, Reach } from '@/types/generated';
import { playSuccessHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/text';

/**
 * Returns the `onSubmit` of an event form. It prompts for verification if needed, creates an event
 * or updates `editedEvent`, resolves a version conflict with the user, and opens Event detail.
 */
export function useSubmitEvent(editedEvent?: Event): (input: EventInput) => Promise<void> {
  const { t } = useTranslation(['eventForm', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const requireVerification = useRequireVerification();
  const { formatStart } = useEventTimeFormatter();
  const saveMutation = useSaveEventMutation();
  // Both are fixed when the form opens. The ID makes a repeated request harmless, and the version
  // must stay the one that the form's values came from, also after a refetch.
  const [id] = useState(() => editedEvent?.id ?? services.gateways.crypto.createUuid());
  const [initialEvent] = useState(editedEvent);

  function openEventDetail(reach?: Reach) {
    const action = editedEvent ? 'popTo' : 'replace';
    navigation.dispatch(StackActions[action]('EventDetail', { eventId: id, reach }));
  }

  function confirmChange(): Promise<boolean> {
    return confirm({
      title: t('change.title'),
      message: t('change.message'),
      details: <NoticePreview eventId={id} />,
      confirmLabel: t('change.confirm'),
      cancelLabel: t('common:discard.cancel'),
    });
  }

  function confirmOverwrite(latestEvent: Event): Promise<boolean> {
    const summary = joinDetails(latestEvent.title, formatStart(latestEvent), latestEvent.place);
    return confirm({
      title: t('conflict.title'),
      message: t('conflict.message', { summary }),
      confirmLabel: t('conflict.overwrite'),
      alternative: { label: t('conflict.keepLatest'), onPress: () => openEventDetail() },
      cancelLabel: t('common:discard.cancel'),
    });
  }

  async function saveEvent(input: EventInput, version: number | undefined): Promise<void> {
    try {
      const { reach } = await saveMutation.mutateAsync({ id, input, version });
      playSuccessHaptic();
      openEventDetail(reach);
    } catch (error) {
      if (hasErrorCode(error, 'verification_required') && !requireVerification()) return;
      if (!hasErrorCode(error, 'version_conflict')) throw error;
      const latestEvent = await services.queryClient.fetchQuery(
        createEventQueryOptions(services, id),
      );
      if (await confirmOverwrite(latestEvent)) await saveEvent(input, latestEvent.version);
    }
  }

  return async (input) => {
    if (!initialEvent || !mayNotifyGuests(initialEvent, input) || (await confirmChange())) {
      await saveEvent(input, initialEvent?.version);
    }
  };
}
