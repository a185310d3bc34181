import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** The internet between a laptop and its home, which a test can cut. */
export class Uplink {
  isUp = true;
  /** Home does the work, and the answer is lost. */
  losesAnswerTo: (path: string) => boolean = () => false;
  /** Changes the JSON that passes, in both directions. */
  rewrite: (text: string, direction: 'up' | 'down') => string = (text) => text;

  private readonly server = createServer((request, response) => {
    const { method, url: path = '' } = request;
    const pass = async (): Promise<void> => {
      if (!this.isUp) throw new Error('No internet');
      const body = method === 'GET' ? undefined : this.rewrite(String(await buffer(request)), 'up');
      const answer = await fetch(this.homeUrl + path, {
        method,
        body,
        headers: { 'content-type': 'application/json' },
      });
      const bytes = Buffer.from(await answer.arrayBuffer());
      if (this.losesAnswerTo(path)) throw new Error('Lost');
      response.writeHead(answer.status).end(body === undefined ? bytes : this.rewrite(String(bytes), 'down'));
    };
    pass().catch(() => response.destroy());
  });

  private constructor(private readonly homeUrl: string) {}

  static async to(homeUrl: string): Promise<Uplink> {
    const uplink = new Uplink(homeUrl);
    await once(uplink.server.listen(0, '127.0.0.1'), 'listening');
    return uplink;
  }

  /** A link of home's, by way of this. */
  through(link: string): string {
    return link.replace(this.homeUrl, `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`);
  }

  close(): void {
    this.server.close();
    this.server.closeAllConnections();
  }
}
