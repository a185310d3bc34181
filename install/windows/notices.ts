import fs from 'node:fs';
import path from 'node:path';

/** Each allows shipping unchanged copies with their notice. Read a licence's terms before adding it. */
const CHECKED_LICENCES = new Set(
  `0BSD Apache-2.0 BlueOak-1.0.0 BSD-2-Clause BSD-3-Clause CC-BY-4.0 CC0-1.0 ISC MIT MIT-0 MPL-2.0 OFL-1.1 Python-2.0
   Unlicense Zlib`.split(/\s+/),
);
const CHECKED_PACKAGES = new Set([
  // It holds libvips, under the LGPL: as DLLs that the user can replace, with `LIBVIPS` and the licence's text.
  '@img/sharp-win32-x64',
  // MIT, stated in a way that the lock file does not record.
  'exit',
]);

const LIBVIPS = `Pictures are read by libvips and the libraries in this table, some of them under the LGPL 3, which follows with
the GPL 3 that it refers to. They are unchanged, in the DLLs in node_modules\\@img\\sharp-win32-x64\\lib, and you may
replace those with builds of your own. versions.json, in the folder above, has their versions. Their source, and the
recipe that builds them, are at https://github.com/libvips/libvips and https://github.com/libvips/build-win64-mxe.`;

interface LockedPackage {
  version?: string;
  license?: string;
  dev?: boolean;
  link?: boolean;
  os?: string[];
}

const read = (file: string): string => fs.readFileSync(file, 'utf8');

function isChecked(licence = ''): boolean {
  const choices = licence.replace(/^\((.*)\)$/, '$1').split(' OR ');
  return choices.some((choice) => choice.split(' AND ').every((name) => CHECKED_LICENCES.has(name)));
}

function packageNotices(roots: string[]): string[] {
  const { packages } = JSON.parse(read('package-lock.json')) as { packages: Record<string, LockedPackage> };
  return Object.entries(packages).flatMap(([place, { version, license, dev, link, os }]) => {
    const name = /.*node_modules\/(.+)/.exec(place)?.[1];
    const folder = roots.map((root) => path.join(root, place)).find((each) => fs.existsSync(each));
    if (!name || !folder || dev || link || os?.includes('win32') === false) return [];
    if (!isChecked(license) && !CHECKED_PACKAGES.has(name)) {
      throw new Error(`The licence of ${name} (${license}) has not been checked. See install/windows/notices.ts.`);
    }
    const files = fs.readdirSync(folder, { withFileTypes: true });
    const texts = files.filter((file) => file.isFile() && /^(licen[cs]e|copying|notice)/i.test(file.name));
    return [
      `${name} ${version}, ${license ?? 'see below'}`,
      ...texts.map((file) => read(path.join(folder, file.name))),
    ].join('\n\n');
  });
}

/**
 * The notices of Node and of every package that the product depends on, which is more than ends up in its bundles.
 * The first root has the Windows packages. A licence that nobody has checked stops the build.
 */
export function thirdPartyNotices(roots: [string, string], nodeLicence: string): string {
  return [
    'Guest List is built with the software below. Its installer is made with NSIS, https://nsis.sourceforge.io.',
    read(nodeLicence),
    read('install/windows/postgresql-licence.txt'),
    `${LIBVIPS}\n\n${read(path.join(roots[0], 'node_modules/@img/sharp-win32-x64/README.md'))}`,
    ...['LGPL-3', 'GPL-3', 'MPL-1.1'].map((name) => read(`/usr/share/common-licenses/${name}`)),
    ...packageNotices(roots),
  ].join(`\n\n${'='.repeat(80)}\n\n`);
}
