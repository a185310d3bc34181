import { expect, test } from 'vitest';
import { candidatesIn } from './network-addresses';

const at = (address, mac = 'a4:83:e7:00:00:01', internal = false) => [
  { address, mac, internal, family: 'IPv4' as const },
];

test.each([
  [
    "an iPhone's hotspot on Windows",
    { 'Ethernet 2': at('192.168.56.1'), 'vEthernet (WSL)': at('192.168.144.1'), 'Wi-Fi': at('172.20.10.2') },
  ],
  [
    'a phone on a cable',
    {
      'Ethernet 3': at('192.168.99.1', '0a:00:27:00:00:0c'),
      Ethernet: at('169.254.3.4'),
      'Ethernet 4': at('172.20.10.3'),
    },
  ],
  ['Linux with Docker and a VPN', { docker0: at('172.17.0.1'), tun0: at('192.168.255.6'), enp3s0: at('10.0.0.8') }],
  ['a Mac', { utun4: at('100.101.1.2'), bridge100: at('192.168.64.1'), en0: at('10.1.1.20') }],
])('with %s, every address is offered and the real one comes first', (_, interfaces) => {
  const candidates = candidatesIn({ lo: at('127.0.0.1', '', true), ...interfaces });
  expect(candidates).toHaveLength(3);
  expect(candidates[0]).toMatchObject({ adapter: Object.keys(interfaces).at(-1), virtual: false });
});
