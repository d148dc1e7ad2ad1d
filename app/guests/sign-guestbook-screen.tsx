import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/common/event-loader';
import { EventSummary } from '@/components/common/event-row';
import {
  Form,
  FormTextField,
  type GuardControls,
  SubmitButton,
  UnsavedChangesGuard,
} from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { MessageSuggestions } from '@/components/modules/guests/message-suggestions';
import { useSignGuestbookMutation } from '@/hooks/use-guestbook';
import { useCurrentUser } from '@/hooks/use-session';
import { useRequireVerification } from '@/hooks/use-verification';
import { createGuestbookEntrySchema, MAX_GUESTBOOK_MESSAGE_LENGTH } from '@/schema/guestbook';
import type { Event, NewGuestbookEntry } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';
import { playSuccessHaptic } from '@/utils/haptics';

export function SignGuestbookScreen({ route }: RootScreenProps<'SignGuestbook'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <GuestbookEntryForm event={event} />}
    </EventLoader>
  );
}

function GuestbookEntryForm({ event }: { event: Event }) {
  const { t, i18n } = useTranslation('guestbook');
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const requireVerification = useRequireVerification();
  const signGuestbook = useSignGuestbookMutation(event.id);

  async function postEntry(entry: NewGuestbookEntry, { releaseGuard }: GuardControls) {
    if (requireVerification()) {
      await signGuestbook.mutateAsync(entry);
      releaseGuard();
      playSuccessHaptic();
      navigation.goBack();
    }
  }

  return (
    <Form
      initialValues={{ name: displayName, message: '' }}
      validationSchema={createGuestbookEntrySchema(i18n)}
      onSubmit={postEntry}
    >
      <UnsavedChangesGuard />
      <ScrollScreen
        header={<ScreenHeader title={t('sign', { context: event.category })} backButton="close" />}
        footer={<SubmitButton label={t('form.submit')} />}
      >
        <EventSummary event={event} />
        <FormTextField
          name="name"
          label={t('form.name')}
          autoComplete="name"
          returnKeyType="next"
        />
        <FormTextField
          name="message"
          label={t('form.message')}
          hint={t('form.audience', { context: event.category })}
          multiline
          characterLimit={MAX_GUESTBOOK_MESSAGE_LENGTH}
        />
        <MessageSuggestions category={event.category} />
      </ScrollScreen>
    </Form>
  );
}
