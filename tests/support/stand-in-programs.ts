import fs from 'node:fs';
import path from 'node:path';

/** Shell scripts in place of programs that would change this computer. Each notes its arguments, then runs its body. */
export function standInPrograms(parent: string, bodies: Record<string, string>) {
  const folder = path.join(parent, 'stand-ins');
  fs.mkdirSync(folder);
  for (const [name, body] of Object.entries(bodies)) {
    fs.writeFileSync(path.join(folder, `${name}.calls`), '');
    fs.writeFileSync(path.join(folder, name), `#!/bin/bash\necho "$*" >>"$0.calls"\n${body}\n`, { mode: 0o755 });
  }
  return {
    PATH: [folder, process.env.PATH].join(path.delimiter),
    callsOf: (name: string) =>
      fs
        .readFileSync(path.join(folder, `${name}.calls`), 'utf8')
        .split('\n')
        .filter(Boolean),
  };
}
