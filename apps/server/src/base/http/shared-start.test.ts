import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { SharedStart } from './shared-start';

test('each answer unzips to the shared start and its own end', async () => {
  const text = 'Conceição '.repeat(50_000);
  const start = new SharedStart(text);
  for (const end of ['João', '']) expect(gunzipSync(await start.gzipEndingWith(end)).toString()).toBe(text + end);
});
