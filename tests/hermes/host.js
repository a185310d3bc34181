// What the command-line Hermes lacks, and the app's has: it is older, and is built without the phone's `Intl`.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/pt.js';
import '@formatjs/intl-datetimeformat/polyfill.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/locale-data/pt.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

// Only the tests and their libraries ask for these.
for (const [name, inPlace] of Object.entries({ toSorted: 'sort', toReversed: 'reverse' })) {
  Object.defineProperty(Array.prototype, name, {
    value(compare) {
      return [...this][inPlace](compare);
    },
  });
}
globalThis.console = { log: print, warn: print, error: print };
globalThis.Event = function Event() {};
globalThis.EventTarget = class {
  dispatchEvent() {}
};
globalThis.URL = String;
export const readFileSync = (name) => FIXTURES[name];
