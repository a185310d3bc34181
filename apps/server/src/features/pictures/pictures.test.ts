import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../../app/restore-backup';
import { setupLink } from '../../core/links/links';
import { ApiUser, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.stop());
const paula = await ApiUser.signUp(server.url, 'Paula', (await setupLink(server.services.db)).secret);

const plain = (width, height) => sharp({ create: { width, height, channels: 4, background: '#33669980' } });
const upload = (eventId, bytes, use = 'cover') => paula.send('POST', `/events/${eventId}/pictures?use=${use}`, bytes);
const download = (id) => server.nobody.fetch('GET', `/pictures/${id}`);
const bytesOf = async ({ body }) => Buffer.from(await (await download(body.id)).arrayBuffer());

test('a photograph is turned upright, resized and stripped of its metadata, and a logo stays transparent', async () => {
  const eventId = await paula.createEvent();
  const photo = plain(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Rua das Flores' } });
  const sent = await photo.jpeg().toBuffer();
  expect(sent.includes('Rua das Flores')).toBe(true);

  const cover = await bytesOf(await upload(eventId, sent));
  expect(cover.includes('Rua das Flores')).toBe(false);
  expect(await sharp(cover).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1440 });
  expect(await sharp(cover).metadata()).not.toHaveProperty('exif');

  const logo = await bytesOf(await upload(eventId, await plain(100, 40).webp().toBuffer(), 'logo'));
  expect(await sharp(logo).metadata()).toMatchObject({ format: 'png', width: 100, hasAlpha: true });
});

test('what is no picture, is cut short or is too large gets a refusal that says so', async () => {
  const eventId = await paula.createEvent();
  const noise = await sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
    .jpeg()
    .toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [Buffer.alloc(0), Buffer.from('Nome;Mesa'), Buffer.from(svg), noise.subarray(0, 9000)]) {
    expect(await upload(eventId, bytes)).toMatchObject({ status: 400, body: { code: 'picture_unreadable' } });
  }
  const vast = await sharp({ create: { width: 9000, height: 8000, channels: 3, background: 'white' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  expect((await upload(eventId, vast)).body.message).toContain('70 megapixels');
  expect((await upload(eventId, Buffer.alloc(21 * 2 ** 20))).body.message).toContain('20 MB');
});

test('a picture stays while a setup names it, follows a duplicate, and goes with the last event that has it', async () => {
  const copyOf = await paula.createEvent();
  const bytes = await plain(20, 20).png().toBuffer();
  const [coverId, spareId] = [(await upload(copyOf, bytes)).body.id, (await upload(copyOf, bytes)).body.id];
  await paula.apply(copyOf, [{ kind: 'event.edit', changes: { look: { coverId } } }]);
  for (let count = 0; count < 11; count += 1) await upload(copyOf, bytes);
  expect([(await download(coverId)).status, (await download(spareId)).status]).toEqual([200, 404]);

  const duplicate = await paula.createEvent({ copyOf, copy: ['look'] });
  await paula.createEvent({ copyOf });
  await paula.must('DELETE', `/events/${copyOf}`);
  expect((await download(coverId)).status).toBe(200);
  await paula.must('DELETE', `/events/${duplicate}`);
  expect((await download(coverId)).status).toBe(404);
});

test('a backup brings a picture back byte for byte', async () => {
  const eventId = await paula.createEvent();
  const uploaded = await upload(eventId, await plain(900, 600).png().toBuffer());
  const before = await bytesOf(uploaded);
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'backup.gz');
  fs.writeFileSync(file, Buffer.from(await (await paula.fetch('GET', '/backup')).arrayBuffer()));

  await paula.must('DELETE', `/events/${eventId}`);
  await restoreBackup(server.services.db, file);
  expect(await bytesOf(uploaded)).toEqual(before);
});
