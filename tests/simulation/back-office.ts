import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { everyoneIn, listedIn, personIdsIn, type Party } from '@guestlist/domain';
import type { ListJobs } from '../../apps/server/src/core/list/list-jobs';
import { Importer } from '../../apps/server/src/features/spreadsheets/imports/importer';
import { importTasks } from '../../apps/server/src/features/spreadsheets/imports/tasks';
import type { World } from './world/world';

const inThisThread = { do: (_, work) => work((name, input) => importTasks[name](input)) } as ListJobs<
  typeof importTasks
>;

/** What changes a list on the server, and not from a device's outbox: imports, their undoing, and erasure. */
export class BackOffice {
  /** Parties as their import added them. They are in no operation. */
  readonly imported: Party[] = [];
  readonly erasedNames: string[] = [];
  /** Names that a file gave a second time, and that may now be a namesake's. */
  readonly repeatedNames = new Set<string>();
  private readonly importIds: string[] = [];

  constructor(private readonly world: World) {}

  /** No device sends these again, so the operator backs up after each. */
  async work(): Promise<void> {
    const { dice, server, timeline } = this.world;
    if (!server.hub) return;
    const { guests } = (await this.world.ask('GET', '/guests')) as { guests: Party[] };
    guests.sort((a, b) => (a.id < b.id ? -1 : 1));
    const roll = dice.next();
    const { randomUUID } = crypto;
    try {
      // An import makes its own ids, which must come from the seed too.
      crypto.randomUUID = dice.id as typeof randomUUID;
      syncBuiltinESMExports();
      await (roll < 0.5 ? this.import(guests) : roll < 0.7 ? this.undoImport() : this.erase(guests));
    } finally {
      crypto.randomUUID = randomUUID;
      syncBuiltinESMExports();
    }
    await timeline.settle();
    await server.backUp();
  }

  private get importer(): Importer {
    return new Importer(this.world.server.services, inThisThread);
  }

  private get author() {
    const { id, displayName } = this.world.producer;
    return { id, displayName, role: 'producer' as const };
  }

  /** Two new guests, and new tables for some whom earlier files brought. */
  private async import(guests: Party[]): Promise<void> {
    const { dice, eventId } = this.world;
    const again = guests.filter((party) => party.origin === 'import' && !party.erased && listedIn(party).length > 0);
    for (const { name } of again) this.repeatedNames.add(name);
    const names = [dice.name(), dice.name(), ...again.map(({ name }) => name)];
    const rows = names.map((name) => `${name},${dice.below(9) + 1},${dice.below(3) + 1}`);
    const upload = {
      id: dice.id(),
      fileName: 'lista.csv',
      bytes: Buffer.from(['Nome,Mesa,Pessoas', ...rows].join('\n')),
    };
    await this.importer.import({ eventId, author: this.author, upload, choices: {} });
    this.importIds.push(upload.id);
    const known = new Set(guests.flatMap(personIdsIn));
    const after = (await this.world.ask('GET', '/guests')) as { guests: Party[] };
    this.imported.push(...after.guests.filter(({ id }) => !known.has(id)));
  }

  private async undoImport(): Promise<void> {
    const id = this.importIds.pop();
    if (id) await this.importer.undo(this.world.eventId, id, this.author);
  }

  private async erase(guests: Party[]): Promise<void> {
    const person = this.world.dice.pick(guests.flatMap(everyoneIn).filter(({ name, erased }) => name && !erased))!;
    await this.world.ask('POST', `/people/${person.id}/erasure`);
    this.erasedNames.push(person.name!);
  }
}
