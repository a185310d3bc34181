import { doorLinkIn, serverUrlIn } from './addresses';

test.each([
  [' Guests.example.com ', 'https://guests.example.com'],
  ['http://192.168.0.9:3000/manager/', 'http://192.168.0.9:3000'],
  ['https://a.example@b.example', undefined],
  ['two words', undefined],
])('the server in "%s"', (text, url) => expect(serverUrlIn(text)).toBe(url));

test('a door link is found inside a message, and no other link is', () => {
  expect(doorLinkIn('Segue: https://a.example/app/join#s3-cret.')).toMatchObject({
    serverUrl: 'https://a.example',
    secret: 's3-cret',
  });
  expect(doorLinkIn('https://a.example/manager/client#secret')).toBeUndefined();
});
