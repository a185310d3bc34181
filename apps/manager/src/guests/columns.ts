import {
  bands,
  chargeOf,
  charges,
  clockTime,
  fold,
  emailIn,
  formatPhone,
  hostLabels,
  isInvited,
  isListed,
  isNumberText,
  limits,
  normalizePhone,
  otherOccasions,
  personAt,
  presenceOf,
  readReply,
  rsvpOf,
  rsvps,
  tableKey,
  type Field,
  type Language,
  type NamedPerson,
  type Person,
  type PersonChanges,
  type Rsvp,
  type Setup,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { refusalText } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';

/** An answer's column may also invite, and may be about another occasion than the one shown. */
export type CellChanges = PersonChanges & { invited?: boolean; occasionId?: string };

/** One property of a person as text: how the grid, the drawer, bulk edits and filters show it and take it back. */
export interface GuestColumn {
  key: string;
  label: string;
  /** The least: see `fitColumns`. */
  width: number;
  /** Texts to leave room for, though nobody may have them yet. */
  foreseen?: string[];
  /** Held by the guest for the whole party. */
  ofParty?: boolean;
  /** The texts that it can take. */
  options?: string[];
  text(row: NamedPerson): string;
  /** On a column of answers: the person as they are at its occasion. */
  answering?: (person: Person) => Person;
  /** By default, the folded text. */
  sortKey?(row: NamedPerson): string | number | undefined;
  /** The change that typed text stands for, or why it cannot be taken. Missing on a column that is only read. */
  read?: (typed: string) => CellChanges | string;
}

type Typing = Pick<GuestColumn, 'options' | 'read'>;

const THOUSANDS = /^[-+]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;

/** "1.200" and "1,200" are twelve hundred. In any other number the last mark is the decimal one. */
function numberIn(text: string): number {
  return Number(text.replace(THOUSANDS.test(text) ? /[.,]/g : /[.,](?=.*[.,])/g, '').replace(',', '.'));
}

/** Lets a choice also take yes, no and an empty cell, as another spreadsheet has them. */
function orYesNo({ options, read }: Required<Typing>, meant: Record<'yes' | 'no' | 'empty', CellChanges>): Typing {
  function readLoosely(typed: string): CellChanges | string {
    const exact = read(typed);
    // In a guest's reply "2" is no, but in a spreadsheet it is as likely a count of people.
    if (typeof exact !== 'string' || /\d/.test(typed)) return exact;
    if (typed.trim() === '') return meant.empty;
    const answer = readReply(typed);
    return answer === 'confirmed' ? meant.yes : answer === 'declined' ? meant.no : exact;
  }
  return { options, read: readLoosely };
}

export function guestColumns(setup: Setup, language: Language): GuestColumn[] {
  const word = translator(vocabulary, language);
  const t = translator(guestTexts, language);
  const words = vocabulary[language];

  function free(field: string, limit: number, change: (text: string | null) => CellChanges | string): Typing {
    return {
      read: (typed) => (typed.trim().length > limit ? t('tooLong', { field, limit }) : change(typed.trim() || null)),
    };
  }

  function choice(field: string, choices: [string, CellChanges][]): Required<Typing> {
    const read = (typed: string): CellChanges | string =>
      (choices.find(([text]) => text === typed) ?? choices.find(([text]) => fold(text) === fold(typed.trim())))?.[1] ??
      refusalText({ code: 'not_a_choice', field }, language);
    return { options: choices.map(([text]) => text), read };
  }

  function partyText(key: 'group' | 'label' | 'notes', width: number, limit: number): GuestColumn {
    const label = word(`property.${key}`);
    return {
      key,
      label,
      width,
      ofParty: true,
      text: ({ party }) => party[key] ?? '',
      ...free(label, limit, (text) => ({ [key]: text })),
    };
  }

  function custom({ id, label, kind, options }: Field): GuestColumn {
    const set = (value: string | null): CellChanges => ({ values: { [id]: value } });
    const column = {
      key: id,
      label,
      width: 130,
      foreseen: options,
      text: ({ person }: NamedPerson) => person.values[id] ?? '',
    };
    if (kind === 'choice')
      return {
        ...column,
        ...choice(
          label,
          ['', ...options].map((text) => [text, set(text || null)]),
        ),
      };
    if (kind === 'text') return { ...column, ...free(label, limits.valueLength, set) };
    return {
      ...column,
      sortKey: ({ person }) => (id in person.values ? numberIn(person.values[id] ?? '') : undefined),
      ...free(label, limits.valueLength, (text) =>
        text === null || isNumberText(text) ? set(text) : refusalText({ code: 'not_a_number', field: label }, language),
      ),
    };
  }

  const others = otherOccasions(setup);
  const hasOccasions = others.length > 0 || setup.occasionId !== undefined;
  const { notInvited, onWaitingList } = occasionWords[language];

  function answer(key: string, label: string, answering: (person: Person) => Person): GuestColumn {
    const occasionId = key === 'rsvp' ? undefined : key;
    const set = (rsvp: Rsvp): CellChanges => ({ rsvp, occasionId, invited: true });
    const uninvite = { occasionId, invited: false };
    const choices = rsvps.map((rsvp): [string, CellChanges] => [words.rsvp[rsvp], set(rsvp)]);
    if (hasOccasions) choices.push([notInvited, uninvite]);
    return {
      key,
      label,
      width: 120,
      answering,
      text({ party, person }) {
        const shown = answering(person);
        if (isInvited(party, shown)) return words.rsvp[rsvpOf(shown)];
        return party.waiting ? onWaitingList : notInvited;
      },
      ...orYesNo(choice(label, choices), {
        yes: set('confirmed'),
        no: set('declined'),
        empty: occasionId ? uninvite : { rsvp: 'none' },
      }),
    };
  }

  const { property } = words;
  const hosts = hostLabels(setup);
  const hostColumn: GuestColumn = {
    key: 'hostId',
    label: property.hostId,
    width: 140,
    ofParty: true,
    text: ({ party }) => hosts.get(party.hostId ?? '') ?? '',
    ...choice(property.hostId, [
      ['', { hostId: null }],
      ...[...hosts]
        .map(([hostId, label]): [string, CellChanges] => [label, { hostId }])
        .sort(([a], [b]) => a.localeCompare(b, language)),
    ]),
  };
  return [
    {
      key: 'name',
      label: property.name,
      width: 270,
      text: ({ person }) => person.name ?? '',
      ...free(property.name, limits.nameLength, (name) => ({ name })),
    },
    {
      key: 'table',
      label: property.table,
      width: 80,
      text: ({ person }) => person.table ?? '',
      sortKey: ({ person }) => person.table && tableKey(person.table),
      ...free(property.table, limits.tableLength, (table) => ({ table })),
    },
    {
      key: 'phone',
      label: property.phone,
      width: 150,
      ofParty: true,
      text: ({ party }) => (party.phone === undefined ? '' : formatPhone(party.phone, setup.country)),
      ...free(property.phone, limits.nameLength, (text) => {
        const phone = text === null ? null : normalizePhone(text, setup.country);
        return phone === undefined ? t('badPhone', { text: text ?? '' }) : { phone };
      }),
    },
    answer('rsvp', property.rsvp, (person) => person),
    ...others.map((occasion) => answer(occasion.id, occasion.name, (person) => personAt(person, occasion))),
    {
      key: 'presence',
      label: t('presence'),
      width: 140,
      foreseen: [`${words.status.present} 00:00`],
      text({ party, person }) {
        const { status, standing } = presenceOf(person);
        const last = standing.at(-1);
        if (!last && !isInvited(party, person)) return '';
        return last && !last.paper
          ? `${words.status[status]} ${clockTime(last.at, setup.timeZone)}`
          : words.status[status];
      },
      sortKey: ({ person }) => presenceOf(person).standing[0]?.at,
    },
    ...(hosts.size > 0 ? [hostColumn] : []),
    partyText('group', 130, limits.nameLength),
    {
      key: 'band',
      label: property.band,
      width: 90,
      foreseen: Object.values(words.band),
      text: ({ person }) => words.band[person.band],
      ...choice(
        property.band,
        bands.map((band) => [words.band[band], { band }]),
      ),
    },
    {
      key: 'charge',
      label: property.charge,
      width: 90,
      foreseen: Object.values(words.charge),
      text: ({ party, person }) => words.charge[chargeOf(person, setup, party)],
      ...choice(property.charge, [
        ...charges.map((charge): [string, CellChanges] => [words.charge[charge], { charge }]),
        [t('chargeByAge'), { charge: null }],
      ]),
    },
    {
      key: 'email',
      label: property.email,
      width: 110,
      ofParty: true,
      text: ({ party }) => party.email ?? '',
      ...free(property.email, limits.valueLength, (email) =>
        email === null || emailIn(email) === email ? { email } : t('badEmail', { text: email }),
      ),
    },
    ...setup.fields.map(custom),
    {
      key: 'vip',
      label: property.vip,
      width: 64,
      ofParty: true,
      text: ({ party }) => (party.vip ? property.vip : ''),
      ...orYesNo(
        choice(property.vip, [
          ['', { vip: null }],
          [property.vip, { vip: true }],
        ]),
        { yes: { vip: true }, no: { vip: null }, empty: { vip: null } },
      ),
    },
    partyText('label', 150, limits.nameLength),
    partyText('notes', 240, limits.notesLength),
    { key: 'origin', label: property.origin, width: 110, text: ({ person }) => words.origin[person.origin] },
  ];
}

export function isEditable(column: GuestColumn, { party, person }: NamedPerson): boolean {
  if (column.answering && party.waiting) return false;
  return column.read !== undefined && isListed(person) && (!column.ofParty || person.id === party.id);
}
