import { PROTOCOL } from '@guestlist/domain';
import type { Replica } from '../replica/replica';

/** An older server would refuse a newer device's operations for good, or apply only part of one. So they wait. */
export class ProtocolCheck {
  private hasPassed = false;

  constructor(
    private readonly state: Replica['state'],
    /** The first release gives no `protocol`. */
    private readonly askServer: () => Promise<{ protocol?: number }>,
  ) {}

  /** Throws while the server is older than this device. */
  async pass(): Promise<void> {
    if (this.hasPassed) return;
    const { protocol = 1 } = await this.askServer();
    this.hasPassed = protocol >= PROTOCOL;
    this.state.setState({ serverOutdated: !this.hasPassed });
    if (!this.hasPassed) throw new Error('The server is older than this device');
  }

  /** For a break in contact, during which the server may have been replaced. */
  forget(): void {
    this.hasPassed = false;
  }
}
