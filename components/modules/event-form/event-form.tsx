import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverPicker } from '@/components/common/cover-picker';
import { Form, SubmitButton, UnsavedChangesGuard } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { useEventCommands } from '@/components/modules/event-detail/use-event-commands';
import { FuneralFields } from '@/components/modules/occasions/funeral-fields';
import { OccasionFields } from '@/components/modules/occasions/occasion-fields';
import { Button } from '@/components/ui/button';
import { useIsUploadingImage } from '@/hooks/use-image-upload';
import { useServices } from '@/providers/services-provider';
import { ThemeScope } from '@/providers/theme-provider';
import { createEventSchema } from '@/schema/event';
import { type EventFormValues, isSharedEvent, toEventInput } from '@/schema/event-form-values';
import { completeFuneralValues, prepareFuneralValues } from '@/schema/funeral';
import type { Event } from '@/types/generated';

import { AudienceSection } from './audience-section';
import { BasicsSection } from './basics-section';
import { DetailsSection } from './details-section';
import { TitleField } from './title-field';
import { useSubmitEvent } from './use-submit-event';

interface EventFormProps {
  /** Read once, when the form opens. */
  defaultValues: EventFormValues;
  /** The event to update. Without it the form creates one. */
  editedEvent?: Event;
}

export function EventForm({ defaultValues, editedEvent }: EventFormProps) {
  const { t, i18n } = useTranslation(['eventForm', 'eventDetail', 'occasions']);
  const [initialValues] = useState(() => prepareFuneralValues(i18n, defaultValues));
  const { crypto } = useServices().gateways;
  // A fixed ID makes a repeated request harmless, and selects the default cover before the save.
  const [eventId] = useState(() => editedEvent?.id ?? crypto.createUuid());
  const submitEvent = useSubmitEvent(eventId, editedEvent);
  const { deleteEvent, isDeleting } = useEventCommands();
  const isUploadingImage = useIsUploadingImage();
  const titleKey = editedEvent ? 'editTitle' : 'createTitle';

  return (
    <Form
      initialValues={initialValues}
      validationSchema={createEventSchema(i18n, editedEvent?.startAt)}
      onSubmit={(values, guard) =>
        submitEvent(toEventInput(completeFuneralValues(i18n, values)), guard)
      }
    >
      {({ values }) => (
        <ThemeScope isFuneral={values.category === 'funeral'}>
          {!isDeleting && <UnsavedChangesGuard />}
          <ScrollScreen
            // The funeral form has other fields, so it starts at the top.
            key={values.category === 'funeral' ? 'funeral' : 'standard'}
            header={
              <ScreenHeader
                backButton="close"
                title={t(values.category === 'funeral' ? 'occasions:funeral.formTitle' : titleKey)}
              />
            }
            footer={
              <SubmitButton
                label={t(isSharedEvent(values) ? 'saveAndShare' : 'save')}
                isDisabled={isUploadingImage}
              />
            }
          >
            {values.category === 'funeral' ? (
              <FuneralFields editedEvent={editedEvent} />
            ) : (
              <>
                <CoverPicker name="coverUrl" eventId={eventId} category={values.category} />
                <TitleField />
                <BasicsSection />
                <AudienceSection editedEvent={editedEvent} />
                <OccasionFields />
                <DetailsSection />
              </>
            )}
            {editedEvent && (
              <Button
                variant="dangerText"
                label={t('eventDetail:menu.delete.label', { context: editedEvent.category })}
                isLoading={isDeleting}
                onPress={() => deleteEvent(editedEvent)}
              />
            )}
          </ScrollScreen>
        </ThemeScope>
      )}
    </Form>
  );
}
