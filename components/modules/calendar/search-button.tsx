import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="search-outline"
      accessibilityLabel={t('actions.search')}
      onPress={() => navigation.navigate('EventSearch')}
    />
  );
}
