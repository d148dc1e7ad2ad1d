import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/providers/services-provider';
import { formatPhoneNumber } from '@/utils/phone-number';

interface TypedNumbersRowProps {
  phoneNumbers: string[];
  onAdd: (hashes: string[]) => void;
}

export function TypedNumbersRow({ phoneNumbers, onAdd }: TypedNumbersRowProps) {
  const { t } = useTranslation('audience');
  const { contacts } = useServices();
  const { showErrorToast } = useToast();
  const region = usePhoneRegion();
  const numberList = phoneNumbers.map((number) => formatPhoneNumber(number, region)).join(', ');
  const isSingle = phoneNumbers.length === 1;

  async function addNumbers() {
    const addedContacts = await contacts.addTypedNumbers(phoneNumbers);
    onAdd(addedContacts.map(({ phoneHash }) => phoneHash));
  }

  return (
    <ListRow
      leading={<IconTile icon="person-add-outline" />}
      title={
        isSingle
          ? t('addNumber', { phoneNumber: numberList })
          : t('addNumbers', { numberCount: phoneNumbers.length })
      }
      subtitle={isSingle ? t('typedNumberHint') : numberList}
      numberOfLines={3}
      onPress={() => addNumbers().catch(showErrorToast)}
    />
  );
}
