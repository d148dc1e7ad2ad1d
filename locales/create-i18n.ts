import { createInstance, type i18n as I18n } from 'i18next';

import * as en from './en';
import * as ko from './ko';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = { en, ko: ko satisfies Translation<typeof en> };

export function createI18n(language: keyof typeof resources): I18n {
  const i18n = createInstance();
  // Initialization is synchronous because the resources are bundled.
  void i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('honorific', appendHonorific);
  return i18n;
}

/** Contact names such as 김 부장님 already end in 님. A fixed last syllable also fixes the particle. */
function appendHonorific(name: string): string {
  return name.endsWith('님') ? name : `${name} 님`;
}
