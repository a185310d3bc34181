import {
  bands,
  everyoneIn,
  findHost,
  findOccasion,
  formatPhone,
  occasionIdOf,
  presenceOf,
  withEachLog,
  type EventList,
  type Fixture,
  type HistoryEntry,
  type Language,
  type Operation,
  type OperationEntry,
  type ReplacedValue,
  type Spot,
} from '@guestlist/domain';
import { translator, type Translate } from '@guestlist/messages';
import { historyTexts } from '@guestlist/messages/history';
import { fieldTexts } from '@guestlist/messages/manager-fields';
import { fieldLabel } from '@guestlist/messages/refusals';
import { roomTexts } from '@guestlist/messages/room';
import { substituteTexts } from '@guestlist/messages/substitutes';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { describeLook } from '../look-editor/describe-look';
import { dateAndTime } from '../events/event-time';
import { timeZoneName } from '../events/time-zones';

export interface Detail {
  label: string;
  from?: string;
  to: string;
}

export interface Description {
  headline: string;
  /** Says that it does not count, and why. */
  mark?: string;
  details: Detail[];
}

type Of<Kind> = Extract<Operation, { kind: Kind }>;
type DetailName = keyof typeof historyTexts.en.detail;

const TABLES_NAMED = 8;

/** Puts history entries into words, with the names and labels that the list has now. */
export class Wording {
  private readonly t: Translate<typeof historyTexts>;
  private readonly words: (typeof vocabulary)['pt-BR'];

  constructor(
    private readonly list: EventList,
    private readonly language: Language,
  ) {
    this.t = translator(historyTexts, language);
    this.words = vocabulary[language];
  }

  of(entry: HistoryEntry): Description {
    const { t } = this;
    if (entry.type === 'operation') return this.atOccasion(entry.operation, { details: [], ...this.operation(entry) });
    const { fileName: file, tally, undoneAt } = entry;
    const { added, updated, deleted } = tally;
    return {
      headline: t(file ? 'did.import' : 'did.importPasted', { file }),
      mark: undoneAt === undefined ? undefined : t('mark.undone'),
      details: this.settings({ added, updated: updated || undefined, deleted: deleted || undefined, undoneAt }),
    };
  }

  private atOccasion(operation: Operation, description: Description): Description {
    const name = this.occasion(occasionIdOf(operation));
    return name ? { ...description, headline: `${description.headline} · ${name}` } : description;
  }

  private occasion(occasionId: string | undefined): string | undefined {
    return findOccasion(this.list.setup, occasionId)?.name;
  }

  private operation({ operation, personIds, replaced }: OperationEntry): Partial<Description> & { headline: string } {
    const { t, list } = this;
    const who = this.people(personIds);
    const guest = list.partyOf(personIds[0] ?? '')?.name;
    const seats = translator(substituteTexts, this.language);
    switch (operation.kind) {
      case 'attendance':
        return this.attendance(operation, who);
      case 'party.add': {
        const { name, companions } = operation.party;
        const party = companions.length > 0 ? `${name} +${companions.length}` : name;
        return { headline: t(operation.origin === 'walk_in' ? 'did.walkIn' : 'did.add', { who: party }) };
      }
      case 'companion.add': {
        const { name } = operation.companion;
        return { headline: t(name === undefined ? 'did.addSeat' : 'did.addCompanion', { who: name, guest }) };
      }
      case 'people.edit':
        return { headline: t('did.edit', { who }), details: this.values(replaced, personIds.length > 1) };
      case 'rsvp.record': {
        const headline = t('did.rsvp', { who, rsvp: this.words.rsvp[operation.rsvp] });
        return { headline, mark: operation.rehearsal && t('mark.rehearsal') };
      }
      case 'people.delete':
      case 'people.restore': {
        const touched = this.people([...new Set([...personIds, ...replaced.map(({ personId }) => personId)])]);
        return { headline: t(operation.kind === 'people.delete' ? 'did.delete' : 'did.restore', { who: touched }) };
      }
      case 'people.merge':
        return { headline: this.merge(operation, replaced) };
      case 'people.unmerge':
        return {
          headline: t('did.unmerge', { who: this.name(operation.keptId), merged: this.name(operation.mergedId) }),
        };
      case 'seat.unsettle':
        return { headline: t('did.unsettle', { who }) };
      case 'people.substitute': {
        const holder = replaced.find(({ field }) => field === 'name')?.from;
        const { name } = operation;
        return {
          headline: holder ? seats('gave', { holder: String(holder), name }) : t('did.nameSeat', { name, guest }),
        };
      }
      case 'people.reinstate':
        return {
          headline: seats('gaveBack', { name: String(replaced.find(({ field }) => field === 'name')?.to ?? who) }),
        };
      case 'seat.name':
        return { headline: t('did.nameSeat', { name: operation.name, guest }) };
      case 'seat.settle': {
        const key = operation.secondPersonId === undefined ? 'did.onePerson' : 'did.twoPeople';
        return { headline: t(key, { who: this.name(operation.personId) }) };
      }
      case 'event.edit':
        return { headline: t('did.editEvent'), details: this.settings(operation.changes) };
      case 'field.add':
        return { headline: t('did.addField', { field: operation.field.label }) };
      case 'field.edit': {
        const position = operation.position === undefined ? undefined : operation.position + 1;
        const details = this.settings({ ...operation.changes, position });
        return { headline: t('did.editField', { field: this.label(operation.fieldId) }), details };
      }
      case 'look-alike.dismiss':
        return { headline: t('did.dismissLookAlike', { who: this.name(personIds[0] ?? '') }) };
      case 'contract.edit':
        return { headline: t('did.editContract') };
      case 'adjustment.add':
      case 'adjustment.remove':
        return { headline: t(operation.kind === 'adjustment.add' ? 'did.addAdjustment' : 'did.removeAdjustment') };
      case 'statement.close':
      case 'statement.reopen':
        return { headline: t(operation.kind === 'statement.close' ? 'did.closeStatement' : 'did.reopenStatement') };
      case 'occasion.add': {
        const { name: occasion, startsAt, venue } = operation.occasion;
        return { headline: t('did.addOccasion', { occasion }), details: this.settings({ startsAt, venue }) };
      }
      case 'occasion.edit': {
        const occasion = this.occasion(operation.occasionId);
        return { headline: t('did.editOccasion', { occasion }), details: this.settings(operation.changes) };
      }
      case 'occasion.delete':
        return { headline: t('did.deleteOccasion', { occasion: this.occasion(operation.occasionId) }) };
      case 'occasion.restore':
        return { headline: t('did.restoreOccasion', { occasion: this.occasion(operation.occasionId) }) };
      case 'occasion.invite':
        return { headline: t(operation.invited ? 'did.invite' : 'did.uninvite', { who }) };
      case 'host.add': {
        const { name: host, quota, phone } = operation.host;
        return { headline: t('did.host.add', { host }), details: this.settings({ quota, phone }) };
      }
      case 'host.edit':
      case 'host.delete':
      case 'host.restore': {
        const details = 'changes' in operation ? this.settings(operation.changes) : [];
        return { headline: t(`did.${operation.kind}`, { host: this.value('hostId', operation.hostId) }), details };
      }
      case 'field.delete':
        return { headline: t('did.deleteField') };
      case 'tables.edit':
        return { headline: t('did.editTables'), details: this.tables(operation) };
      case 'plan.edit':
      case 'plan.lay-out':
        return { headline: t(`did.${operation.kind}`), details: this.pieces(replaced) };
      case 'pair.set': {
        const [one, other] = operation.personIds.map((id) => this.name(id));
        return { headline: t(`did.pair.${operation.rule ?? 'none'}`, { one, other }) };
      }
    }
  }

  private merge({ keptId, mergedId }: Of<'people.merge'>, replaced: ReplacedValue[]): string {
    const { t } = this;
    const who = this.name(keptId);
    const gone = replaced.filter(({ field, to }) => field === 'name' && to === null);
    const name = gone.find(({ personId }) => personId === mergedId || personId === keptId)?.from;
    if (typeof name !== 'string') return t('did.merge', { who });
    return t('did.mergeNamed', { who, merged: gone.length > 1 ? `${name} +${gone.length - 1}` : name });
  }

  private attendance(
    { deviceOpId, personId, action, paper }: Of<'attendance'>,
    who: string,
  ): Omit<Description, 'details'> {
    const { t } = this;
    const party = this.list.partyOf(personId);
    // Splitting a disputed seat moves its entries to another of the party.
    const holder =
      party &&
      everyoneIn(party)
        .flatMap(withEachLog)
        .find(({ entries }) => entries.some(({ id }) => id === deviceOpId));
    const entries = holder?.entries ?? [];
    const entry = entries.find(({ id }) => id === deviceOpId);
    if (action === 'undo') {
      const undone = entries.find(({ id }) => id === entry?.undoes);
      return { headline: t(undone?.action === 'out' ? 'did.undoOut' : 'did.undoIn', { who }) };
    }
    const headline = t(paper ? 'did.paper' : `did.${action}`, { who });
    const { standing, repeated } = presenceOf({ entries });
    if (!entry || standing.includes(entry)) return { headline };
    if (entries.some(({ undoes }) => undoes === deviceOpId)) return { headline, mark: t('mark.undone') };
    return { headline, mark: t(repeated.includes(entry) ? 'mark.repeated' : 'mark.void') };
  }

  private name(personId: string): string {
    const guest = this.list.partyOf(personId)?.name;
    return this.list.person(personId)?.name ?? (guest ? this.t('seatOf', { name: guest }) : this.t('someone'));
  }

  private people([first = '', ...others]: string[]): string {
    const name = this.name(first);
    return others.length === 0 ? name : this.t('andOthers', { name, count: others.length });
  }

  private label(field: string): string {
    return fieldLabel(field, this.list.setup, this.language) || this.t('deletedField');
  }

  private values(replaced: ReplacedValue[], ofMany: boolean): Detail[] {
    return replaced
      .filter(({ field }) => field !== 'rehearsal')
      .map(({ personId, field, from, to }) => ({
        label: ofMany ? `${this.name(personId)} · ${this.label(field)}` : this.label(field),
        from: this.value(field, from),
        to: this.value(field, to),
      }));
  }

  private value(field: string, value: unknown): string {
    const { t, words, language } = this;
    const { country, timeZone } = this.list.setup;
    if (field === 'vip' || field === 'waiting' || typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (Array.isArray(value)) return value.join(', ') || t('blank');
    if (typeof value === 'number') {
      if (!field.endsWith('At')) return value.toLocaleString(language);
      return dateAndTime(value, timeZone, language);
    }
    if (field === 'look' && value) return describeLook(value, language);
    if (field === 'messages' && value && typeof value === 'object')
      return (
        Object.values(value)
          .map((part) => this.value(field, part))
          .join(' · ') || t('blank')
      );
    if (typeof value !== 'string') return t('blank');
    if (field === 'phone') return formatPhone(value, country);
    if (field === 'hostId') return findHost(this.list.setup, value)?.name ?? t('blank');
    if (field === 'door') return Reflect.get(fieldTexts[language].doorUse, value);
    if (field === 'timeZone') return timeZoneName(value, language);
    const isCoded = field === 'rsvp' || field === 'band' || field === 'charge' || field === 'language';
    return isCoded ? Reflect.get(words[field], value) : value;
  }

  private settings(
    changes: Partial<Record<DetailName, unknown>> & Pick<Of<'occasion.edit'>['changes'], 'chargeRule'>,
  ): Detail[] {
    const { band, charge } = this.words;
    const rule = changes.chargeRule;
    const chargeRule = rule
      ? bands.flatMap((each) => (rule[each] ? `${band[each]}: ${charge[rule[each]]}` : []))
      : undefined;
    return Object.entries({ ...changes, chargeRule })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => ({ label: this.t(`detail.${name as DetailName}`), to: this.value(name, value) }));
  }

  private tables({ set = [], remove = [] }: Of<'tables.edit'>): Detail[] {
    const { t } = this;
    const labels = set.map(({ label, capacity: count }) => (count ? `${label} (${t('seats', { count })})` : label));
    return this.settings({ tablesSet: this.some(labels), tablesRemoved: this.some(remove) });
  }

  private pieces(replaced: ReplacedValue[]): Detail[] {
    const nameIn = ({ from, to }: ReplacedValue): string => {
      const piece: Spot | Fixture = JSON.parse(String(to ?? from));
      return 'label' in piece ? piece.label : (piece.name ?? roomTexts[this.language].fixture[piece.kind]);
    };
    const pieces = replaced.filter(({ field }) => /^(spot|fixture)\//.test(field));
    return this.settings({
      piecesPlaced: this.some(pieces.filter(({ to }) => to !== null).map(nameIn)),
      piecesRemoved: this.some(pieces.filter(({ to }) => to === null).map(nameIn)),
    });
  }

  private some(labels: string[]): string[] | undefined {
    const count = labels.length - TABLES_NAMED;
    if (labels.length === 0) return undefined;
    return count > 0 ? [...labels.slice(0, TABLES_NAMED), this.t('andMore', { count })] : labels;
  }
}
