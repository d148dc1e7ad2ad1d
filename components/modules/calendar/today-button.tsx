import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function TodayButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('dates');
  return <Button variant="text" size="small" label={t('today')} onPress={onPress} />;
}
