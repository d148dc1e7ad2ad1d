import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useCurrentUser } from '@/hooks/use-session';

/** Explains why the account is unverified after another account has verified its number. */
export function NumberMovedBanner() {
  const { t } = useTranslation('settings');
  const { formatShortDate } = useDateFormatter();
  const { phoneNumberMovedAt } = useCurrentUser();

  if (!phoneNumberMovedAt) return null;
  return (
    <Banner
      icon="swap-horizontal-outline"
      message={t('profile.numberMoved', { date: formatShortDate(phoneNumberMovedAt) })}
    />
  );
}
