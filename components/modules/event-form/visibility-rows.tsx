import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { RadioOption } from '@/components/ui/radio-option';
import { GroupRow } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { VStack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormField } from '@/hooks/use-form-field';
import type { Category, Event, Visibility } from '@/types/generated';
import { VisibilitySchema } from '@/types/generated/schemas.gen';
import { formatVisibility } from '@/utils/visibility';

import { AudienceListRow, useAudienceListField } from './audience-list-row';

const visibilityIcons: Record<Visibility, IconName> = {
  public: 'globe-outline',
  contacts: 'people-outline',
  selected: 'person-circle-outline',
  private: 'lock-closed-outline',
};

/** Edits the form values `visibility` and, while it applies, `shareList`. */
export function VisibilityRows({ editedEvent }: { editedEvent?: Event }) {
  const { t, i18n } = useTranslation(['eventForm', 'common']);
  const { value: visibility, setValue: setVisibility } = useFormField<Visibility>('visibility');
  const context = useFormField<Category>('category').value;
  const shareList = useAudienceListField({ list: 'share', eventId: editedEvent?.id });
  const sheet = useDisclosure();
  const hasShareLink = editedEvent?.hasShareLink;
  const needsShareList = visibility === 'selected' && shareList.phoneHashes.length === 0;

  function finishSelection() {
    sheet.close();
    if (needsShareList) void shareList.openPicker();
  }

  return (
    <>
      <GroupRow
        icon="eye-outline"
        label={t('visibility.label')}
        value={formatVisibility(i18n, { visibility, hasShareLink })}
        onPress={sheet.open}
      />
      {visibility === 'selected' && <AudienceListRow list="share" eventId={editedEvent?.id} />}
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('visibility.question')}>
        <VStack role="radiogroup" gap="md">
          {VisibilitySchema.enum.map((option) => (
            <RadioOption
              key={option}
              icon={visibilityIcons[option]}
              label={t(`visibility.options.${option}.label`)}
              description={t(`visibility.options.${option}.description`)}
              isSelected={option === visibility}
              onPress={() => setVisibility(option)}
            />
          ))}
        </VStack>
        <Text variant="small" color="textMuted">
          {t(hasShareLink ? 'visibility.shareLinkNote' : 'visibility.inviteeNote', { context })}
        </Text>
        <Button
          label={t(needsShareList ? 'visibility.choosePeople' : 'common:actions.done')}
          onPress={finishSelection}
        />
      </Sheet>
    </>
  );
}
