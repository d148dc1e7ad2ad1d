import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmInviteeRemoval } from '@/components/modules/invitations/use-confirm-invitee-removal';
import { hasGuests, NoticeSummary } from '@/components/modules/notifications/notice-preview';
import { createNoticePreviewQueryOptions } from '@/hooks/use-announcements';
import { useConfirm } from '@/hooks/use-confirm';
import { useEventTimeFormatter } from '@/hooks/use-date-formatter';
import { useServices } from '@/providers/services-provider';
import { causesNotice } from '@/schema/event-form-values';
import type { Event, EventInput } from '@/types/generated';
import { findListChanges } from '@/utils/list-changes';
import { joinDetails } from '@/utils/text';

/** The questions before `input` is saved over an event. Each resolves to whether to save. */
export function useEditConfirmations() {
  const { t } = useTranslation(['eventForm', 'common']);
  const services = useServices();
  const confirm = useConfirm();
  const confirmInviteeRemoval = useConfirmInviteeRemoval();
  const { formatStart } = useEventTimeFormatter();

  /** Returns null when the edit concerns no guest. */
  async function loadNoticeSummary(event: Event, input: EventInput): Promise<ReactElement | null> {
    if (!causesNotice(event, input)) return null;
    // Without an audience the preview of an ended event is empty, but postponing it sends a notice.
    const options = createNoticePreviewQueryOptions(services, event.id, 'everyone');
    const preview = await services.queryClient.fetchQuery(options);
    return hasGuests(preview) ? <NoticeSummary preview={preview} /> : null;
  }

  async function confirmEdit(event: Event, input: EventInput): Promise<boolean> {
    const inviteeChanges = findListChanges(event.inviteList ?? [], input.inviteList ?? []);
    if (!(await confirmInviteeRemoval(inviteeChanges))) return false;

    const details = await loadNoticeSummary(event, input);
    if (!details) return true;
    return confirm({
      title: t('change.title'),
      message: t('change.message', { context: input.category }),
      details,
      confirmLabel: t('change.confirm'),
      cancelLabel: t('common:discard.cancel'),
    });
  }

  async function confirmOverwrite(
    latestEvent: Event,
    input: EventInput,
    onKeepLatest: () => void,
  ): Promise<boolean> {
    const summary = joinDetails(latestEvent.title, formatStart(latestEvent), latestEvent.place);
    return confirm({
      title: t('conflict.title'),
      message: t('conflict.message', { summary }),
      details: await loadNoticeSummary(latestEvent, input),
      confirmLabel: t('conflict.overwrite'),
      alternative: { label: t('conflict.keepLatest'), onPress: onKeepLatest },
      cancelLabel: t('common:discard.cancel'),
    });
  }

  return { confirmEdit, confirmOverwrite };
}
