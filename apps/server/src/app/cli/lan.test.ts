import { stripVTControlCharacters } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing';
import { lanAddress, lanLines } from './lan';

const at = (address, internal = false) => [{ address, internal, family: 'IPv4' }];

test("offers the Wi-Fi's address before a VPN's, and never the loopback", () => {
  const lo = at('127.0.0.1', true);
  expect(lanAddress({ lo, vpn: at('10.8.0.2'), wifi: at('192.168.0.7') })).toBe('192.168.0.7');
  expect(lanAddress({ lo, hotspot: at('172.20.10.2') })).toBe('172.20.10.2');
  expect(() => lanAddress({ lo })).toThrow('not on a network');
});

test('warns only of plain HTTP, in lines that a terminal does not break', async () => {
  const printed = async (origin) => stripVTControlCharacters((await lanLines(origin)).join('\n'));
  const plain = await printed('http://192.168.100.200:30000');
  expect(plain).toContain('reopening it offline needs HTTPS');
  expect(plain.split('\n').filter(({ length }) => length >= 80)).toEqual([]);
  expect(await printed('https://guests.example.com')).not.toContain('HTTP');
});

test("the venue's address goes into the door link, and into no invitation", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  server.services.settings.lanUrl = 'http://192.168.0.7:3000';
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  await producer.addGuest(eventId, 'Marina Costa', { phone: '+5551999990000' });

  expect((await producer.must('PUT', `/events/${eventId}/links/door`)).url).toContain('http://192.168.0.7:3000/');
  const { message } = await producer.must('GET', `/events/${eventId}/rsvp/preview?kind=invitation`);
  expect(message).toContain('Marina');
  expect(message).not.toContain('http');
});
