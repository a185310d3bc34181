import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function refusal(reply: string): Error {
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

/** A real SMTP server on loopback, which keeps what it gets and passes nothing on. */
export class MailServer {
  readonly received: { to: string[]; source: Buffer }[] = [];
  /** By address, the replies that its next tries get, such as "451 4.7.1 Try later". */
  readonly refusals = new Map<string, string[]>();
  /** Addresses whose mail is taken, with the connection then cut before the reply. */
  readonly cutOff = new Set<string>();
  password = 'secret';
  private readonly server: SMTPServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      password === this.password ? done(null, { user: username }) : done(refusal('535 5.7.8 Wrong password')),
    onRcptTo: ({ address }, _, done) => {
      const reply = this.refusals.get(address)?.shift();
      done(reply ? refusal(reply) : null);
    },
    onData: (stream, { id, envelope }, done) =>
      void buffer(stream).then((source) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        this.received.push({ to, source });
        if (!to.some((address) => this.cutOff.has(address))) return done();
        const connections = [...this.server.connections] as { id: string; close(): void }[];
        return connections.find((connection) => connection.id === id)?.close();
      }),
  });

  static async start(): Promise<MailServer> {
    const mail = new MailServer();
    // A client that goes away is no fault of the server's.
    mail.server.on('error', () => undefined);
    await new Promise<void>((resolve) => mail.server.listen(0, '127.0.0.1', resolve));
    return mail;
  }

  get settings(): Record<string, string> {
    const { port } = this.server.server.address() as AddressInfo;
    return { SMTP_URL: `smtp://guestlist:secret@127.0.0.1:${port}`, MAIL_FROM: 'Events <events@example.com>' };
  }

  sentTo(address: string): Buffer[] {
    return this.received.filter(({ to }) => to.includes(address)).map(({ source }) => source);
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
