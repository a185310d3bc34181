import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

const USER = 'João Silva';

/** Wine 8 lacks a DLL that Windows 10 has and the picture library uses. This one forwards its only call. */
function addRandomNumbersDll(folder: string, system32: string) {
  const dll = path.join(system32, 'bcryptprimitives.dll');
  if (fs.existsSync(dll)) return;
  fs.writeFileSync(path.join(folder, 'forward.def'), 'EXPORTS\nProcessPrng = advapi32.SystemFunction036\n');
  execFileSync('x86_64-w64-mingw32-as', ['-o', 'empty.o', '/dev/null'], { cwd: folder });
  execFileSync('x86_64-w64-mingw32-ld', ['--shared', '-e', '0', '-o', dll, 'empty.o', 'forward.def'], { cwd: folder });
}

/** A new Wine "computer" in `folder`, whose user has a space and an accent in their name. */
export async function startWine(folder: string, settings: Record<string, string>) {
  const drive = path.join(folder, 'wine/drive_c');
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    USER,
    LC_ALL: 'C.UTF-8',
    WINEPREFIX: path.join(folder, 'wine'),
    WINEDEBUG: '-all',
    WINEDLLOVERRIDES: 'mscoree=;mshtml=;winemenubuilder.exe=',
    NODE_OPTIONS: '--require C:/wine.cjs',
    ...settings,
  };
  async function run(program: string, ...args: string[]) {
    const [status] = await once(spawn(program, args, { env, cwd: folder, stdio: 'ignore' }), 'exit');
    return status;
  }
  async function wine(...args: string[]) {
    const status = await run('wine', ...args);
    if (status !== 0) throw new Error(`${args.join(' ')} ended with ${status}`);
  }
  await wine('winecfg', '-v', 'win10');
  addRandomNumbersDll(folder, path.join(drive, 'windows/system32'));
  // Wine refuses the socket option that `fetch` sets.
  fs.writeFileSync(
    path.join(drive, 'wine.cjs'),
    "require('net').Socket.prototype.setKeepAlive = function () { return this; };",
  );

  const [browser, opened] = [path.join(folder, 'browser'), path.join(folder, 'opened')];
  fs.writeFileSync(opened, '');
  fs.writeFileSync(browser, `#!/bin/sh\necho "$1" >>"${opened}"\n`, { mode: 0o755 });
  await wine('reg', 'add', 'HKCU\\Software\\Wine\\WineBrowser', '/v', 'Browsers', '/d', browser, '/f');

  return {
    wine,
    profile: path.join(drive, 'users', USER),
    /** The addresses that the default browser was given. */
    opened: () => fs.readFileSync(opened, 'utf8').split('\n').filter(Boolean),
    /** The Linux ids of this computer's processes whose command line has `text`. */
    processesWith: (text: string) =>
      fs.readdirSync('/proc').flatMap((id) => {
        const has = (file, wanted) => fs.readFileSync(`/proc/${id}/${file}`, 'utf8').includes(wanted);
        try {
          return has('cmdline', text) && fs.readlinkSync(`/proc/${id}/cwd`).startsWith(folder) ? [Number(id)] : [];
        } catch {
          return [];
        }
      }),
    /** Ends every process of this computer at once. */
    async pullThePlug() {
      await run('wineserver', '--kill');
      await run('wineserver', '--wait');
    },
  };
}
