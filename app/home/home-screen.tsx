import { useTranslation } from 'react-i18next';

import { ScreenBackground } from '@/components/common/screen';
import { TabHeader } from '@/components/common/screen-header';

export function HomeScreen() {
  const { t } = useTranslation();

  return (
    <ScreenBackground>
      <TabHeader title={t('tabs.Home')} />
    </ScreenBackground>
  );
}
