import { languages, type OccasionColumn, type PlaceCell, type ReadField, type Reading } from '@guestlist/domain';
import { isBlank, readRsvp, readYesNo } from './cells/answers';
import { occasionMark } from './export/occasion-columns';
import { containing, exactly, wordsOf } from './words/words';

const OCCASION =
  containing(`ceremony, cerimonia, ceremonia, church, igreja, iglesia, missa, misa, culto, civil, wedding,
  casamento, boda, reception, recepcao, recepcion, festa, fiesta, after ?party, evening, baile, colacao, dinner, jantar, cena,
  lunch, almoco, brunch, breakfast, cocktails?, coquetel, drinks, churrasco, rehearsal, ensaio, welcome, shower, cha`);
/** "Wedding gift sent" and "Dinner paid" are about an occasion, and are not answers to it. */
const ERRAND =
  containing(`sent, enviad[ao], entregue, paid, pag[ao], gifts?, thank, transporte?, shuttle, bus, van, hotel,
  vegan[ao]?, vegetarian[ao]?, wedding party`);
const INVITATION = containing('invited?, convidad[ao]s?, convite, invitad[ao]s?');
const ANSWER = containing(
  'rsvp, status, attending, coming, confirma[a-z]*, presenca, resposta, vai, asiste, asistencia',
);
const TICK = /^(?:x|s|y|n|sim|s[ií]|yes|no|n[aã]o|[✓✔])$/iu;
const UNINVITED = exactly('not invited, uninvited, sem convite, nao convidad[ao], no invitad[ao]');
const BEFORE_NAME =
  /^(?:(?:rsvp|invited?|attending|convidad[ao]s?|convite|confirma\S*|presença|vai|to|for|the|para|a|à|ao|o|na|no)[\s:-]+)+/iu;
const AFTER_NAME = /(?:[\s:(-]+(?:rsvp|invited?|status|attending)\)?)*[\s?:]*$/i;

function exportedAs(label: string): Pick<OccasionColumn, 'name' | 'exported'> | undefined {
  for (const exported of ['main', 'other'] as const) {
    const mark = languages.map((language) => occasionMark(exported, language)).find((each) => label.endsWith(each));
    if (mark) return { name: label.slice(0, -mark.length), exported };
  }
  return undefined;
}

function meaningOf(value: string, saysWhoIsInvited: boolean): PlaceCell | undefined {
  if (UNINVITED.test(wordsOf(value))) return 'uninvited';
  if (isBlank(value)) return undefined;
  const isInvited = saysWhoIsInvited ? readYesNo(value) : undefined;
  return isInvited === undefined ? readRsvp(value) : isInvited ? 'none' : 'uninvited';
}

function asOccasion({ key, label }: ReadField, { parties }: Reading): OccasionColumn | undefined {
  const words = wordsOf(label);
  const ours = exportedAs(label);
  if (!ours && (!OCCASION.test(words) || ERRAND.test(words))) return undefined;
  const people = parties.flatMap((party) => [party, ...party.companions]);
  const values = [...new Set(people.flatMap((person) => person.values?.[key] ?? []))];
  // Under a bare "Dinner", ticks or yes and no choose who is invited, for as long as nobody in the file has answered.
  const hasAnswers = people.some(({ rsvp }) => rsvp === 'confirmed' || rsvp === 'declined');
  const isTicked =
    !hasAnswers && !ANSWER.test(words) && values.every((value) => isBlank(value) || TICK.test(value.trim()));
  const saysWhoIsInvited = !ours && (INVITATION.test(words) || isTicked);
  const meanings = new Map(values.map((value) => [value, meaningOf(value, saysWhoIsInvited)]));
  if (values.some((value) => !meanings.get(value) && !isBlank(value))) return undefined;
  return { key, label, name: label.replace(BEFORE_NAME, '').replace(AFTER_NAME, '') || label, meanings, ...ours };
}

/** The custom columns that are headed like an occasion and hold nothing but answers or invitations. */
export function findOccasions(reading: Reading): OccasionColumn[] {
  return reading.fields.flatMap((field) => (field.private ? undefined : asOccasion(field, reading)) ?? []);
}
