// Hermes has no `Intl.PluralRules`, which i18next needs, and its `Intl.DateTimeFormat` lacks the
// `longOffset` style, with which @date-fns/tz reads offsets. Both polyfills need `Intl.Locale`.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

import { localeGateway } from './device-state';

interface PolyfilledDateTimeFormat {
  __setDefaultTimeZone: (timeZone: string) => void;
}

const dateTimeFormat = Intl.DateTimeFormat as unknown as PolyfilledDateTimeFormat;
try {
  dateTimeFormat.__setDefaultTimeZone(localeGateway.getTimeZone());
} catch {
  // The device's zone is missing from the bundled data, so the default stays UTC.
}
