// Expo installs its fetch, URL and TextDecoder on import. Doing that first gives all code the same ones.
import 'expo';
// The forced variant skips a locale search that is slow on Hermes, which never has plural rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { installTimeZoneFallback } from './timeZoneFallback';

installTimeZoneFallback();
