import {
  hasDeclined,
  hostOf,
  invitedIn,
  partyAt,
  rsvpClosingTime,
  textFiller,
  zoneIfKnown,
  type AskedParty,
  type Language,
  type MessageKind,
  type MessageWords,
  type Setup,
} from '@guestlist/domain';
import { translator } from '../translator';
import { invitationTexts, longTime } from './invitation';

/** Neither a mail header nor a value of Meta's templates may hold a line break, a tab or a run of spaces. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** One party's message, in the form that each channel takes. */
export interface Wording {
  subject: string;
  text: string;
  link?: string;
  /** The template's {{1}} to {{4}}. */
  parameters: string[];
}

export type WordsSource = Pick<Setup, 'language' | 'messages' | 'occasions'>;

/** What the producer wrote, or else the default. */
export function wordsOf({ language, messages, occasions }: WordsSource, kind: MessageKind): MessageWords {
  const usual = invitationTexts[language][kind];
  // An event with one occasion shows no word of others.
  const usualText = occasions ? usual.text : usual.text.replace(/.*\{(?:occasions|ocasiões)\}\n\n/, '');
  const { subject = usual.subject, text = usualText, line = usual.line } = messages?.[kind] ?? {};
  return { subject, text, line };
}

/** What the guest reads once Meta has filled in its template. */
export function templateText(template: MessageKind, language: Language, { parameters }: Wording): string {
  return invitationTexts[language].template[template].replace(
    /{{(\d)}}/g,
    (_, place) => parameters[Number(place) - 1] ?? '',
  );
}

function tablesOf(party: AskedParty): string | undefined {
  const tables = invitedIn(party).flatMap((person) => (hasDeclined(person) ? [] : (person.table ?? [])));
  return [...new Set(tables)].join(', ') || undefined;
}

function whenAndWhere({ date, place }: { date: string; place: string | undefined }): string {
  return place ? `${date} (${place})` : date;
}

export function messageWriter(
  setup: Setup,
  kind: MessageKind,
  sender: string,
): (party: AskedParty, link: string | undefined) => Wording {
  const { language, timeZone } = setup;
  const t = translator(invitationTexts, language);
  const words = wordsOf(setup, kind);
  const fill = {
    subject: textFiller(words.subject, t('unknown')),
    text: textFiller(words.text, t('unknown')),
    line: textFiller(words.line, t('unknown')),
  };
  const day = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: zoneIfKnown(timeZone) });
  // Answers that close at midnight are due on the day before it.
  const deadline = day.format(rsvpClosingTime(setup) - 1);

  function describe(other: AskedParty['askedAt']): { event: string; date: string; place: string | undefined } {
    const { startsAt, venue } = other ?? setup;
    const event = oneLine(other ? `${setup.name} · ${other.name}` : setup.name);
    return { event, date: oneLine(longTime(startsAt, timeZone, language)), place: venue && oneLine(venue) };
  }
  const main = describe(undefined);
  const others = (setup.occasions ?? [])
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.startsAt - b.startsAt)
    .map((occasion) => ({ occasion, line: `${oneLine(occasion.name)}, ${whenAndWhere(describe(occasion))}` }));

  /** Someone who replies "yes" and never opens the link must still learn of the ceremony. */
  function otherOccasionsOf(party: AskedParty): string | undefined {
    const theirs = others.filter(
      ({ occasion }) => occasion.id !== party.askedAt?.id && !invitedIn(partyAt(party, occasion)).every(hasDeclined),
    );
    return theirs.map(({ line }) => line).join('; ') || undefined;
  }
  const [linked, unlinked] =
    kind === 'day_before' ? (['details', 'noDetails'] as const) : (['page', 'noPage'] as const);

  return (party, link) => {
    const { event, date, place } = party.askedAt ? describe(party.askedAt) : main;
    const name = oneLine(party.label ?? party.name);
    const table = setup.seatingPublished ? tablesOf(party) : undefined;
    const values = {
      name,
      event,
      date,
      place,
      occasions: otherOccasionsOf(party),
      link,
      deadline,
      table,
      sender,
      host: hostOf(setup, party)?.name ?? sender,
    };
    const text = fill.text(values);
    const page = link ? t(linked, { url: link }) : t(unlinked);
    // A guest who is asked must have a way to answer, even if the producer left the link out.
    const lacksLink = link && kind !== 'day_before' && !text.includes(link);
    return {
      subject: oneLine(fill.subject(values)) || event,
      text: lacksLink ? `${text}\n\n${page}` : text,
      link,
      parameters: [name, event, whenAndWhere({ date, place }), oneLine(`${fill.line(values)} ${page}`)],
    };
  };
}
