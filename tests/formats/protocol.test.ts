import { createHash } from 'node:crypto';
import { operationSchema, PROTOCOL } from '@guestlist/domain';
import { toJsonSchema } from '@valibot/to-json-schema';
import { expect, test } from 'vitest';
import { version } from '../../package.json';

/** The last release. Each release writes its own figures here. */
const released = {
  version: '0.1.0',
  protocol: 1,
  digest: 'a5b2a2cf80d0715beed87a19c4f49baa4852bc95571ae1e33748f0702238e83a',
};

test('the protocol rises when operations differ from the released ones', () => {
  const schema = toJsonSchema(operationSchema, { typeMode: 'input', errorMode: 'ignore' });
  const digest = createHash('sha256').update(JSON.stringify(schema)).digest('hex');
  expect(version, `Record this release: protocol ${PROTOCOL}, digest ${digest}`).toBe(released.version);
  expect(PROTOCOL).toBe(digest === released.digest ? released.protocol : released.protocol + 1);
});
