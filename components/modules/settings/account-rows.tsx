import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/row-group';
import { useCurrentUser } from '@/hooks/use-session';

import { DisplayNameRow } from './display-name-row';

export function AccountRows() {
  const { t } = useTranslation(['settings', 'entry']);
  const navigation = useNavigation();
  const { hasRecoveryCode, username, verified } = useCurrentUser();

  return (
    <>
      <GroupRow label={t('entry:fields.username')} icon="at-outline" value={username} />
      <DisplayNameRow />
      {verified && (
        <GroupRow
          label={t('profile.changeNumber')}
          icon="call-outline"
          hasChevron
          onPress={() => navigation.navigate('VerifyPhone')}
        />
      )}
      <GroupRow
        label={t('password.title')}
        icon="lock-closed-outline"
        hasChevron
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <GroupRow
        label={t('recoveryCode.title')}
        icon="key-outline"
        value={t(hasRecoveryCode ? 'recoveryCode.exists' : 'recoveryCode.missing')}
        hasChevron
        onPress={() => navigation.navigate('RecoveryCode')}
      />
    </>
  );
}
