import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';

import { useToast } from './use-toast';

/** Returns a function that opens `url` in another app, and says so when no app handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation('errors');
  const { links } = useServices().gateways;
  const { showToast } = useToast();
  return (url) => links.openUrl(url).catch(() => showToast(t('noAppForLink'), { isError: true }));
}
