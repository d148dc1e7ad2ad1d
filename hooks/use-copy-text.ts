import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';

import { useToast } from './use-toast';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices().gateways;
  const { showToast, showErrorToast } = useToast();
  return (text) => links.copyText(text).then(() => showToast(t('copied')), showErrorToast);
}
