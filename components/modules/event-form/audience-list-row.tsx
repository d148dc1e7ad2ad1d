import { useTranslation } from 'react-i18next';

import { AvatarStack, MAX_STACKED_AVATARS } from '@/components/ui/avatar';
import { GroupRow } from '@/components/ui/row-group';
import { useHasRoomForDecoration } from '@/components/ui/use-has-room-for-decoration';
import { useAudiencePicker } from '@/hooks/use-audience-picker';
import { useContactNameResolver } from '@/hooks/use-contacts';
import { useFormField } from '@/hooks/use-form-field';
import type { Category } from '@/types/generated';

interface AudienceListOptions {
  list: 'share' | 'invite';
  eventId?: string;
}

/** Binds the form value `shareList` or `inviteList` to the audience picker. */
export function useAudienceListField({ list, eventId }: AudienceListOptions) {
  const { value: phoneHashes, error, setValue } = useFormField<string[]>(`${list}List`);
  const category = useFormField<Category>('category').value;
  const pickAudience = useAudiencePicker();

  async function openPicker() {
    const pickedHashes = await pickAudience({
      list,
      eventId,
      category,
      selectedHashes: phoneHashes,
    });
    if (pickedHashes) setValue(pickedHashes);
  }

  return { phoneHashes, category, error, openPicker };
}

export function AudienceListRow({ list, eventId }: AudienceListOptions) {
  const { t } = useTranslation(['eventForm', 'common']);
  const { phoneHashes, category, error, openPicker } = useAudienceListField({ list, eventId });
  const resolveName = useContactNameResolver();
  const hasRoomForDecoration = useHasRoomForDecoration();
  const count = phoneHashes.length;
  const names = phoneHashes.slice(0, MAX_STACKED_AVATARS).map((hash) => resolveName(hash));

  return (
    <GroupRow
      icon={list === 'share' ? 'people-outline' : 'person-add-outline'}
      label={list === 'share' ? t('lists.share') : t('lists.invite', { context: category })}
      value={count > 0 ? t('common:peopleCount', { count }) : null}
      placeholder={t('common:actions.add')}
      trailing={count > 0 && hasRoomForDecoration && <AvatarStack names={names} />}
      error={error}
      onPress={openPicker}
    />
  );
}
