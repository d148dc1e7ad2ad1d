import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { usePhoneRegion } from '@/hooks/use-contacts';
import { useCurrentUser } from '@/hooks/use-session';
import { formatPhoneNumber } from '@/utils/phone-number';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const region = usePhoneRegion();
  const { displayName, phoneE164, verified } = useCurrentUser();

  return (
    <Card>
      <ListRow
        isCompact
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={phoneE164 && formatPhoneNumber(phoneE164, region)}
        trailing={
          <Pill
            tone={verified ? 'success' : 'warning'}
            label={t(verified ? 'profile.verified' : 'profile.unverified')}
          />
        }
      />
      {!verified && (
        <>
          <Text variant="small" color="textMuted">
            {t('profile.unverifiedMessage')}
          </Text>
          <Button
            size="medium"
            label={t('profile.verify')}
            onPress={() => navigation.navigate('VerifyPhone')}
          />
        </>
      )}
    </Card>
  );
}
