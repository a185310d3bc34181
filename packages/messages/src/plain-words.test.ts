import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const VARIABLE = /\b[A-Z]{2,}(_[A-Z*]+)+|\b(PORT|HOST)\b/;
const COMMAND = /\b(npm|npx|sudo|systemctl) |(^|\s)--[a-z]|\bguestlist [a-z]|\{\{command\}\}/;
const textsIn = (tree) => (typeof tree === 'string' ? [tree] : Object.values(tree ?? {}).flatMap(textsIn));

test('no text that a screen shows names a variable or a command', async () => {
  const folder = path.join(import.meta.dirname, 'texts');
  const files = fs.readdirSync(folder).filter((name) => !name.includes('.test.'));
  const texts = textsIn(await Promise.all(files.map((name) => import(path.join(folder, name)))));
  expect(texts.length).toBeGreaterThan(2000);
  expect(texts.filter((text) => VARIABLE.test(text) || COMMAND.test(text))).toEqual([]);
});
