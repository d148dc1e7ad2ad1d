import { useTranslation } from 'react-i18next';

import { List } from '@/components/common/list';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { useContactName } from '@/hooks/use-contacts';
import type { ShareRecipient } from '@/types/generated';
import type { RootScreenProps } from '@/types/navigation';

export function ShareResultsScreen({ route }: RootScreenProps<'ShareResults'>) {
  const { t } = useTranslation('eventDetail');
  // The people whom the event did not reach come first.
  const recipients = [...route.params.recipients].sort(
    (first, second) => Number(first.result === 'shared') - Number(second.result === 'shared'),
  );

  return (
    <Screen header={<ScreenHeader title={t('shareResults.title')} />}>
      <List
        hasDividers
        items={recipients}
        getKey={(recipient) => recipient.phoneHash}
        renderItem={(recipient) => <RecipientRow {...recipient} />}
      />
    </Screen>
  );
}

function RecipientRow({ phoneHash, result }: ShareRecipient) {
  const { t } = useTranslation('eventDetail', { keyPrefix: 'shareResults' });
  const name = useContactName(phoneHash) || t('unknownContact');

  return (
    <ListRow
      title={name}
      subtitle={t(`${result}.description`)}
      leading={<Avatar name={name} />}
      trailing={
        <Pill label={t(`${result}.label`)} tone={result === 'shared' ? 'success' : 'warning'} />
      }
    />
  );
}
