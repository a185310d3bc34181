import { readdirSync } from 'node:fs';
import { run } from './run';

const workspaces = ['packages', 'apps'].flatMap((group) => readdirSync(group).map((name) => `${group}/${name}`));
for (const project of [...workspaces, '.']) run(`tsc --project ${project}`);
