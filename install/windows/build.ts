/** Builds the Windows installer from what is in `dist`. docs/operator/installers.md says what it needs. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { desktopTexts } from '@guestlist/messages/desktop';
import manifest from '../../package.json';
import { writeArtwork } from './artwork';
import { gatherProgram } from './gather-program';

const { values: options } = parseArgs({
  options: { fast: { type: 'boolean' }, node: { type: 'string' }, output: { type: 'string' } },
});
const output = path.resolve(options.output ?? `guest-list-${manifest.version}-setup.exe`);
const work = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-windows-'));
process.on('exit', () => fs.rmSync(work, { recursive: true, force: true }));

function langStrings(language: string, texts: Record<string, string>): string[] {
  const quoted = (text: string): string =>
    text.replaceAll('$', '$$$$').replaceAll('"', '$\\"').replaceAll('\n', '$\\r$\\n');
  return Object.entries(texts).map(([key, text]) => `LangString ${key} \${LANG_${language}} "${quoted(text)}"\n`);
}

function compile(script: string, values: Record<string, string>): void {
  const defines = Object.entries({ VERSION: manifest.version, WORK: work, ...values }).map(
    (pair) => `-D${pair.join('=')}`,
  );
  const args = ['-V2', '-WX', '-INPUTCHARSET', 'UTF8', ...defines, `install/windows/${script}`];
  execFileSync('makensis', args, { stdio: 'inherit', env: { ...process.env, LC_ALL: 'C.UTF-8' } });
}

const texts = [
  ...langStrings('ENGLISH', desktopTexts.en.windows),
  ...langStrings('PORTUGUESEBR', desktopTexts['pt-BR'].windows),
];
fs.writeFileSync(path.join(work, 'texts.nsh'), texts.join(''));
await writeArtwork(work);
const program = path.join(work, 'program');
fs.mkdirSync(program);
compile('launcher.nsi', { OUTPUT: path.join(program, 'Guest List.exe') });
await gatherProgram(program, work, options.node);
compile('installer.nsi', { OUTPUT: output, COMPRESSOR: options.fast ? 'zlib' : 'lzma' });
console.log(`Built ${output} (${Math.round(fs.statSync(output).size / 1e6)} MB)`);
