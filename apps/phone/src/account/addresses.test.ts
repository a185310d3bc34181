import { doorLinkIn, serverUrlIn } from './addresses';

test.each([
  [' Guests.example.com ', 'https://guests.example.com'],
  ['http://192.168.0.9:3000/manager/', 'http://192.168.0.9:3000'],
  ['https://a.example@b.example', undefined],
  ['192.168.0.9:3000', 'http://192.168.0.9:3000'],
  ['172.20.10.2:3000', 'http://172.20.10.2:3000'],
  ['Laptop.local:3000', 'http://laptop.local:3000'],
  ['203.0.113.7', 'https://203.0.113.7'],
  ['10.0.0.1.example.com', 'https://10.0.0.1.example.com'],
  ['two words', undefined],
])('the server in "%s"', (text, url) => expect(serverUrlIn(text)).toBe(url));

test('a door link is found inside a message, and no other link is', () => {
  expect(doorLinkIn('Segue: https://a.example/app/join#s3-cret.')).toMatchObject({
    serverUrl: 'https://a.example',
    secret: 's3-cret',
  });
  expect(doorLinkIn('https://a.example/manager/client#secret')).toBeUndefined();
});
