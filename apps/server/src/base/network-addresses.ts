import { BlockList, isIPv4 } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

export type Interfaces = NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal' | 'mac'>[]>;

export interface Candidate {
  address: string;
  adapter: string;
  /** It seems to be a VPN's or a virtual machine's, which phones cannot reach. */
  virtual: boolean;
}

const VIRTUAL_NAME =
  /virtualbox|vmware|wsl|default switch|vpn|tailscale|zerotier|wireguard|hamachi|^(docker|br-|veth[\da-f]+$|virbr|vboxnet|vmnet|lx[cd]br|u?tun|tap|wg|zt)/i;
/** Windows calls VirtualBox's adapter just "Ethernet 2". These are the makers' prefixes: it, Hyper-V, VMware, Parallels, Docker. */
const VIRTUAL_HARDWARE = /^(0a:00:27|00:15:5d|00:50:56|00:1c:42|02:42):/i;
const VIRTUALBOX_HOST = '192.168.56.1';
const WIRELESS_NAME = /wi-?fi|wireless|sem fio|^wl|^en0$/i;
/** What a computer gives itself when no router has answered. */
const SELF_ASSIGNED = '169.254.';

const privateRanges = new BlockList();
for (const range of [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
]) {
  const [network = '', bits] = range.split('/');
  privateRanges.addSubnet(network, Number(bits));
}

export function isPrivateAddress(address: string): boolean {
  return isIPv4(address) && privateRanges.check(address);
}

function rankOf({ address, adapter, virtual }: Candidate): number {
  if (virtual) return 3;
  if (address.startsWith(SELF_ASSIGNED) || !isPrivateAddress(address)) return 2;
  return WIRELESS_NAME.test(adapter) ? 0 : 1;
}

/** The addresses at which a phone might reach this computer, the likeliest first. */
export function candidatesIn(interfaces: Interfaces): Candidate[] {
  return Object.entries(interfaces)
    .flatMap(([adapter, addresses = []]) =>
      addresses
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address, mac }) => ({
          address,
          adapter,
          virtual: VIRTUAL_NAME.test(adapter) || VIRTUAL_HARDWARE.test(mac) || address === VIRTUALBOX_HOST,
        })),
    )
    .sort((one, other) => rankOf(one) - rankOf(other));
}
