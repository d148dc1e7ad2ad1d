import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverPicker } from '@/components/common/cover-picker';
import { Form, SubmitButton, UnsavedChangesGuard } from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { AudienceSection } from '@/components/modules/event-form/audience-section';
import { BasicsSection } from '@/components/modules/event-form/basics-section';
import { DetailsSection } from '@/components/modules/event-form/details-section';
import { TitleField } from '@/components/modules/event-form/title-field';
import { useIsUploadingImage } from '@/hooks/use-image-upload';
import { useSubmitEvent } from '@/hooks/use-submit-event';
import { ThemeScope } from '@/providers/theme-provider';
import { createEventSchema } from '@/schema/event';
import { isSharedEvent, toEventInput, type EventFormValues } from '@/schema/event-form-values';
import type { Event } from '@/types/generated';

interface EventFormProps {
  /** Read once, when the form opens. */
  defaultValues: EventFormValues;
  /** The event to update. Without it the form creates one. */
  editedEvent?: Event;
}

export function EventForm({ defaultValues, editedEvent }: EventFormProps) {
  const { t, i18n } = useTranslation('eventForm');
  const [initialValues] = useState(defaultValues);
  const submitEvent = useSubmitEvent(editedEvent);
  const isUploadingImage = useIsUploadingImage();

  return (
    <Form
      initialValues={initialValues}
      validationSchema={createEventSchema(i18n, editedEvent?.startAt)}
      onSubmit={(values) => submitEvent(toEventInput(values, editedEvent && initialValues))}
    >
      {({ values, setFieldValue }) => (
        <ThemeScope isFuneral={values.category === 'funeral'}>
          <UnsavedChangesGuard />
          <ScrollScreen
            header={
              <ScreenHeader
                backButton="close"
                title={t(editedEvent ? 'editTitle' : 'createTitle')}
              />
            }
            footer={
              <SubmitButton
                label={t(isSharedEvent(values) ? 'saveAndShare' : 'save')}
                isDisabled={isUploadingImage}
              />
            }
          >
            <CoverPicker
              category={values.category}
              url={values.coverUrl}
              onChange={(url) => void setFieldValue('coverUrl', url)}
            />
            <TitleField />
            <BasicsSection />
            <AudienceSection editedEvent={editedEvent} />
            <DetailsSection />
          </ScrollScreen>
        </ThemeScope>
      )}
    </Form>
  );
}
