import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import type { NetworkStatus } from '@guestlist/domain';
import { candidatesIn, isPrivateAddress, type Candidate, type Interfaces } from '../../base/network-addresses';
import type { Settings } from '../../base/settings';
import type { Saved } from './saved-settings';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

/**
 * Lets phones on the local network in without a restart. The server itself stays on loopback: a listener on each of the
 * computer's private addresses, at the same port, hands it their connections.
 */
export class LocalNetwork {
  status: NetworkStatus = { fixed: false, open: false, candidates: [] };
  private server: Server | undefined;
  private readonly listeners = new Map<string, Server>();
  private readonly sockets = new Set<Socket>();
  private readonly visits = new Map<string, number>();

  constructor(
    private readonly settings: Settings,
    private readonly interfaces: () => Interfaces,
    private readonly now: () => number,
  ) {}

  /** Call it once the server is listening. */
  attach(server: Server): void {
    this.server = server;
    server.on('connection', ({ localAddress = '', remoteAddress }: Socket) => {
      if (remoteAddress !== localAddress) this.visits.set(localAddress.replace('::ffff:', ''), this.now());
    });
  }

  /** Takes no new connection. Those that are open end with the server's own. */
  detach(): void {
    this.server = undefined;
    this.stopListening([]);
  }

  /** When another device last connected to this address. */
  lastVisitTo(address: string): number | undefined {
    return this.visits.get(address);
  }

  isListeningAt(address: string): boolean {
    return this.status.fixed ? this.status.open : this.listeners.has(address);
  }

  /** Brings the listeners and `lanUrl` in line with the administrator's wish, and with the networks joined just now. */
  async follow(wish: Saved['network']): Promise<void> {
    if (!this.server?.listening) return;
    const { port, address: bound } = this.server.address() as AddressInfo;
    // Behind a proxy, whoever came in directly could forge the proxy's headers.
    const fixed = this.settings.fromEnvironment.includes('HOST') || this.settings.TRUST_PROXY > 0;
    const isEverywhere = EVERY_ADDRESS.includes(bound);
    const found = candidatesIn(this.interfaces()).filter(({ address }) =>
      fixed ? isEverywhere || address === bound : isPrivateAddress(address),
    );
    const open = fixed ? isEverywhere || found.length > 0 : wish?.open === true;
    if (!fixed) await this.listenAt(open ? found : [], port);
    if (!open) for (const socket of this.sockets) socket.destroy();

    const chosen = found.find(({ address }) => address === wish?.address) ?? found[0];
    const urlOf = ({ address }: Candidate): string => `http://${address}:${port}`;
    const candidates = found.map((each) => ({ ...each, url: urlOf(each), chosen: each === chosen }));
    this.status = { fixed, open, candidates };
    // A container listens everywhere too, at an address that is of no use in a link. So somebody must have asked.
    const isAskedFor = wish?.open === true || this.settings.lan === true;
    this.settings.lanUrl = open && isAskedFor && chosen ? urlOf(chosen) : undefined;
    if (open && !isAskedFor) for (const each of candidates) each.chosen = false;
  }

  private async listenAt(candidates: Candidate[], port: number): Promise<void> {
    this.stopListening(candidates);
    for (const { address } of candidates.filter((each) => !this.listeners.has(each.address))) {
      // The options that Node's HTTP server gives its own sockets.
      const listener = createServer({ allowHalfOpen: true, noDelay: true }, (socket) => this.handOver(socket));
      // One that fails is tried again at the next turn, and the Test button tells of it meanwhile.
      listener.on('error', () => listener.listening || this.listeners.delete(address));
      this.listeners.set(address, listener);
      await once(listener.listen(port, address), 'listening').catch(() => undefined);
      if (!this.server) listener.close();
    }
  }

  private stopListening(except: Candidate[]): void {
    for (const [address, listener] of this.listeners) {
      if (except.some((each) => each.address === address)) continue;
      if (listener.listening) listener.close();
      this.listeners.delete(address);
    }
  }

  private handOver(socket: Socket): void {
    this.sockets.add(socket.once('close', () => this.sockets.delete(socket)));
    this.server?.emit('connection', socket);
  }
}
