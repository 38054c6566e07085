// Hermes lacks Intl.PluralRules (i18next), Intl.Locale, the time zone offsets that @date-fns/tz
// reads from Intl.DateTimeFormat, and crypto.getRandomValues (uuid). The order is FormatJS's.
import 'react-native-get-random-values';
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
// The first locale formats the dates of every locale that is not listed.
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/en-AU.js';
import '@formatjs/intl-datetimeformat/locale-data/en-CA.js';
import '@formatjs/intl-datetimeformat/locale-data/en-GB.js';
import '@formatjs/intl-datetimeformat/locale-data/en-IN.js';
import '@formatjs/intl-datetimeformat/locale-data/de.js';
import '@formatjs/intl-datetimeformat/locale-data/es.js';
import '@formatjs/intl-datetimeformat/locale-data/fr.js';
import '@formatjs/intl-datetimeformat/locale-data/it.js';
import '@formatjs/intl-datetimeformat/locale-data/nl.js';
import '@formatjs/intl-datetimeformat/locale-data/pt.js';
