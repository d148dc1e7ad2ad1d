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

  return (
    <Screen header={<ScreenHeader title={t('shareResults.title')} />}>
      <List
        hasDividers
        items={route.params.recipients}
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
