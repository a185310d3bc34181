import fs from 'node:fs';
import { createRequire } from 'node:module';
import { oldestBrowsers } from '@guestlist/messages/old-browser';
import { parse } from 'acorn';
import { expect, test } from 'vitest';

const { api, javascript } = createRequire(import.meta.url)('@mdn/browser-compat-data');

function isTooNew({ __compat }) {
  return Object.entries({ ...oldestBrowsers, safari_ios: oldestBrowsers.safari }).some(([browser, oldest]) =>
    [__compat?.support[browser] ?? { version_added: '0' }]
      .flat()
      .every(({ version_added: added }) => !(parseFloat(String(added).replace('≤', '')) <= parseFloat(oldest))),
  );
}

const tooNewIn = (owner) => Object.keys(owner).filter((name) => /^[a-z]\w+$/.test(name) && isTooNew(owner[name]));
const { builtins } = javascript;
const STATICS = ['Object', 'Array', 'Map', 'Promise', 'RegExp', 'Math', 'URL', 'AbortSignal', 'Response'].flatMap(
  (name) => tooNewIn(builtins[name] ?? api[name]).map((member) => `${name}.${member.replace('_static', '')}(`),
);
/** A bundle does not say whose method is called, and libraries have their own of these names. */
const COMMON_NAMES = ['with', 'union', 'intersection', 'difference', 'groupBy'];
const METHODS = ['Array', 'String', 'Set', 'Map']
  .flatMap((name) => tooNewIn(builtins[name]))
  .flatMap((member) => (COMMON_NAMES.includes(member) ? [] : `.${member}(`));

function tooNewInScript(code) {
  parse(code, { ecmaVersion: 2022, sourceType: 'module' });
  // A library may ask first: `URL.canParse ? URL.canParse(text) : …`.
  const unguarded = code.replace(/\b([A-Z]\w+\.\w+)(?:\?|&&)\1\(/g, '');
  const calls = [...STATICS, ...METHODS].filter((call) => unguarded.includes(call));
  return [...calls, ...(code.match(/\(\?<[=!].{0,30}|\bstatic ?\{/g) ?? [])];
}

function built(extension) {
  const files = ['dist/app', 'dist/manager'].flatMap((folder) =>
    fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => `${folder}/${name}`),
  );
  return files
    .filter((file) => file.endsWith(extension))
    .map((file) => ({ file, text: fs.readFileSync(file, 'utf8') }));
}

test('the check knows what the oldest browsers lack', () => {
  const found = tooNewInScript('a.findLast(b).toSorted(); Object.groupBy(a); URL.canParse(a); /(?<=a)b/');
  expect(found).toEqual(['Object.groupBy(', 'URL.canParse(', '.toSorted(', '(?<=a)b/']);
  expect(() => tooNewInScript('/[a--b]/v')).toThrow();
});

test('no built script needs a newer browser', () => {
  expect(built('.js').flatMap(({ file, text }) => tooNewInScript(text).map((use) => `${file}: ${use}`))).toEqual([]);
});

test("styles are lowered, and the door's and the guest's rest on nothing newer", () => {
  const unlowered = /[{};]&|@media[^{]*[<>]|\b(?!1dvh)[\d.]+[dsl]vh\b/g;
  const newer = /:has\(|color-mix\(|@container/g;
  const found = built('.css').flatMap(({ file, text }) => {
    const uses = [
      ...text.matchAll(unlowered),
      ...(/^dist\/(app|manager\/rsvp)/.test(file) ? text.matchAll(newer) : []),
    ];
    return uses.map(([use]) => `${file}: ${use}`);
  });
  expect(found).toEqual([]);
});

test('all four front ends load the notice for older browsers', () => {
  const pages = built('.html');
  expect(pages.length).toBeGreaterThanOrEqual(4);
  expect(pages.filter(({ text }) => !text.includes('/old-browser.js')).map(({ file }) => file)).toEqual([]);
});
