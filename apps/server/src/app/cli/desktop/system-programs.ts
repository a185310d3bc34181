import path from 'node:path';

type CommandLine = [program: string, args: string[]];

interface SystemPrograms {
  browser(url: string): CommandLine;
  /** Holds off sleep until it is ended, or until this process dies: `cat` ends when our pipe to it closes. */
  stayAwake: CommandLine;
}

/** The installer puts it beside Node. Its source is `install/windows/launcher.nsi`. */
const windowsLauncher = path.join(path.dirname(process.execPath), 'Guest List.exe');

const linux: SystemPrograms = {
  browser: (url) => ['xdg-open', [url]],
  stayAwake: ['systemd-inhibit', ['--what=idle:sleep', '--who=Guest List', '--why=Check-in', 'cat']],
};

const others: Partial<Record<NodeJS.Platform, SystemPrograms>> = {
  darwin: { browser: (url) => ['open', [url]], stayAwake: ['caffeinate', ['-i', 'cat']] },
  win32: {
    browser: (url) => ['rundll32', ['url.dll,FileProtocolHandler', url]],
    stayAwake: [windowsLauncher, [`/awake=${process.pid}`]],
  },
};

export const systemPrograms = others[process.platform] ?? linux;
