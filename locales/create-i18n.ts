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
  return i18n;
}
