import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { generateGuests } from '@guestlist/domain/testing';
import { ApiUser, PASSWORD } from '@guestlist/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { Command, scratchFolder } from '../support/command';

test('backup and reset-password ask the running server, restore waits for it to stop, and the list comes back', async () => {
  const scratch = scratchFolder();
  const settings = { DATA_DIR: path.join(scratch.path, 'data') };
  const file = path.join(scratch.path, 'saved.gz');
  const run = (...args) => new Command(args, settings).finished;
  expect(await run('backup', file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('There is no database'),
  });
  expect(existsSync(file)).toBe(false);

  let server = await Command.serve(settings);
  onTestFinished(async () => {
    await server.stop();
    scratch.remove();
  });
  const producer = await ApiUser.signUp(server.url, 'Paula', server.setupLink.hash.slice(1));
  const eventId = await producer.createEvent();
  await producer.addGuests(eventId, generateGuests(300, 2));
  expect(await run('backup', file)).toMatchObject({ status: 0, stderr: '' });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await run('restore', file)).toMatchObject({ status: 1, stderr: expect.stringContaining('is in use') });

  const reset = await run('reset-password', producer.login.toUpperCase());
  const secret = reset.stdout.trim().split(`${server.url}/manager/reset#`)[1];
  expect(await producer.must('POST', '/links/describe', { secret })).toEqual({ kind: 'reset' });
  expect(await run('reset-password', 'stranger')).toMatchObject({
    status: 1,
    stderr: 'No account has the login "stranger".\n',
  });

  await producer.must('POST', `/events/${eventId}/erasure`);
  // The log is how an operator knows what to erase again after a restore.
  expect(await server.stop()).toMatchObject({ status: 0, stderr: '', stdout: expect.stringContaining(eventId) });
  expect(await run('restore', file)).toMatchObject({ status: 0, stdout: expect.stringContaining('before-restore') });
  server = await Command.serve(settings);
  const grant = await new ApiUser(server.url).must('POST', '/session', { login: producer.login, password: PASSWORD });
  expect(await new ApiUser(server.url, grant).must('GET', `/events/${eventId}/counts`)).toMatchObject({ total: 300 });
});
