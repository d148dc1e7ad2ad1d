import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CoverPicker } from '@/components/common/cover-picker';
import { DatePickerRow } from '@/components/common/date-picker-row';
import { EventThumbnail } from '@/components/common/event-cover';
import { FormTextField } from '@/components/common/form';
import { FormTextRow } from '@/components/common/form-text-row';
import { AudienceListRow } from '@/components/modules/event-form/audience-list-row';
import { RemindersRow } from '@/components/modules/event-form/audience-section';
import { CategoryRow, ScheduleRows } from '@/components/modules/event-form/basics-section';
import { DetailsSection } from '@/components/modules/event-form/details-section';
import { VisibilityRows } from '@/components/modules/event-form/visibility-rows';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { HStack, VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes } from '@/config/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { EventFormValues } from '@/schema/event-form-values';
import { formatFuneralTitle, getDefaultDeparture, setDeparture } from '@/schema/funeral';
import type { Event } from '@/types/generated';

import { FamilyRow } from './family-row';
import { GiftAccountsRow } from './gift-accounts-row';
import { PhotosRow } from './photos-row';

/** The short form of a funeral notice. It replaces the sections of the event form. */
export function FuneralFields({ editedEvent }: { editedEvent?: Event }) {
  const { t } = useTranslation('occasions', { keyPrefix: 'funeral' });
  const { coverUrl, inviteList } = useFormikContext<EventFormValues>().values;

  return (
    <>
      <HStack gap="md">
        <EventThumbnail
          event={{ category: 'funeral', coverThumbnailUrl: coverUrl }}
          size={sizes.eventThumbnail}
        />
        <VStack flex={1}>
          <Text variant="heading">{t('heading')}</Text>
          <Text variant="small" color="textMuted">
            {t('introduction')}
          </Text>
        </VStack>
      </HStack>
      <FormTextField
        name="funeral.deceasedName"
        label={t('deceasedName')}
        autoFocus={!editedEvent}
        returnKeyType="next"
      />
      <FormTextField
        name="place"
        label={t('room')}
        placeholder={t('roomPlaceholder')}
        returnKeyType="done"
      />
      <RowGroup>
        <FamilyRow />
        <DepartureRows />
        <FormTextRow
          name="funeral.burialSite"
          icon="leaf-outline"
          label={t('burialSite')}
          emptyLabel={t('undecided')}
        />
        <GiftAccountsRow />
        <VisibilityRows editedEvent={editedEvent} />
        {inviteList.length > 0 && <AudienceListRow list="invite" eventId={editedEvent?.id} />}
      </RowGroup>
      <AdditionalFields />
    </>
  );
}

function DepartureRows() {
  const { t } = useTranslation('occasions', { keyPrefix: 'funeral' });
  const { values, setValues, setFieldValue } = useFormikContext<EventFormValues>();
  const departureAt = values.funeral?.departureAt;

  return (
    <>
      <DatePickerRow
        icon="time-outline"
        label={t('departure')}
        mode="datetime"
        timeZone={values.timeZone}
        value={departureAt ? new Date(departureAt) : null}
        defaultValue={getDefaultDeparture(values)}
        placeholder={t('undecided')}
        onChange={(departure) =>
          void setValues((currentValues) => setDeparture(currentValues, departure))
        }
      />
      {!!departureAt && (
        <GroupRow
          icon="arrow-undo-outline"
          label={t('clearDeparture')}
          onPress={() => void setFieldValue('funeral.departureAt', null)}
        />
      )}
    </>
  );
}

/** The fields that are filled in already or rarely needed. An error in one of them reveals them. */
function AdditionalFields() {
  const { t, i18n } = useTranslation(['occasions', 'eventForm']);
  const { values, errors } = useFormikContext<EventFormValues>();
  const section = useDisclosure();
  const { title, startAt, endAt, timeZone, meetingUrl, description, coverUrl, photoUrls } = errors;

  if (!section.isOpen) {
    if (
      [title, startAt, endAt, timeZone, meetingUrl, description, coverUrl, photoUrls].some(Boolean)
    ) {
      section.open();
    }
    return (
      <Button
        variant="text"
        size="medium"
        icon="chevron-down"
        label={t('funeral.moreOptions')}
        onPress={section.open}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <CategoryRow />
        <FormTextRow
          name="title"
          icon="text-outline"
          label={t('eventForm:title.label')}
          emptyLabel={formatFuneralTitle(i18n, values.funeral)}
        />
        <ScheduleRows />
        <RemindersRow />
        <PhotosRow />
      </RowGroup>
      <DetailsSection />
      <CoverPicker name="coverUrl" category="funeral" />
    </>
  );
}
