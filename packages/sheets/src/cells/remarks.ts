import { limits, type AnswerMeaning, type Band } from '@guestlist/domain';
import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { isCircle, isListHeading, isNamedFamily } from '../words/people-words';
import { exactly, wordsOf } from '../words/words';
import { readBand, readMark, readRsvp } from './answers';
import { readCount, type Count } from './counts';

/** What is written around the names in a cell or on a line of a chat. */
export interface Remarks {
  phone?: string;
  table?: string;
  group?: string;
  family?: string;
  rsvp?: AnswerMeaning;
  count?: Count;
  /** More seats than a party can have. */
  badCount?: string;
  notes: string[];
}

const CHAT_STAMP =
  /^[\u200e\u200f]?(?:\[[\d/.:, apm\u202f-]{8,30}\]|\d\d?\/\d\d?\/\d{2,4},? \d\d?:\d\d(?:\s?[ap]m)? -) [^:\n]{1,40}: ?/gim;
const BULLET =
  /^(?:\d{1,5} ?(?:[.)º°:]|[-–—])+\s*(?=\D)|\d{1,3} (?=\p{Lu}\p{Ll}+ \p{L})|\d{1,2}\uFE0F?\u20E3\s*|[-–—•·▪◦●○>→]+\s*|\*\s+|\[[ xX]?\]\s*)/u;
const PHONE =
  /\b(?:(?:tel|cel|fone|whats|whatsapp|zap|phone|cell)\b[.: ]*)[+(]*\d[\d ().-]{6,20}\d|[+(]{0,2}\d[\d ().-]{6,20}\d/i;
const EMAIL = /<?[\w.+-]{1,64}@[\w.-]{1,64}>?/;
const TABLE = /\b(?:mesa|table)[ :#]*\d{1,4}[a-z]?\b/i;
/** Mesa is also a surname, so a table with a name needs a sign: a number, a mark before it, or its lower case. */
const NAMED_TABLES = [
  / ((?:mesa|table):? \p{L}+ ?\d{1,3})\b/iu,
  /[\d,;(–-] {0,2}((?:mesa|table):? \p{L}[\p{L} ]*)/iu,
  /^\p{Lu}.{0,200}? ((?:mesa|table):? \p{L}[\p{L} ]*)/u,
];
const PICTURES = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\uFE0F|\u200D|[✓✗✘]/gu;
const TRAILING_COUNT =
  /[ ,](?:x ?\d{1,2}|\d{1,2} ?x|\d{1,3} (?:pessoas?|personas?|people|pax|adultos?|adults?|convites?|lugares|pases?|boletos?|senhas?)(?: (?:e|y|and) \d+ \p{L}+)?|party of \d+)$/iu;
const ANSWER =
  exactly(`ok, sim, si, yes, nao, no, confirm\\w+, (?:nao |no )?(?:vai|vem|vao|va|viene|asiste), talvez, maybe,
  pendente, pending, pendiente, a confirmar, (?:not )?(?:coming|attending|going), declined, cancel\\w+, recusou,
  nao (?:podera|pode|vai poder) ir, can t (?:come|make it), nao confirm\\w+`);

/** Removes the time and sender that WhatsApp puts before each copied message. */
export function withoutChatStamps(text: string): string {
  const isChat = text.trimStart().slice(0, 200).search(CHAT_STAMP) === 0;
  return isChat ? text.replace(CHAT_STAMP, '') : text;
}

export function hasBullet(text: string): boolean {
  return BULLET.test(text);
}

/** Without list numbers, bullets, pictures and a chat's *bold* marks. */
export function undecorated(text: string): string {
  return text
    .replace(PICTURES, '')
    .replace(/[\u200b\u200e\u200f\u2060\u202a-\u202e]/g, '')
    .trim()
    .replace(BULLET, '')
    .replace(/^[*_~=# ]+|[*_~= ]{1,80}$/g, '');
}

/** "Mesa 1: Lia, Rui", "Padrinhos: Lia e Rui", "Família Prado: Lia, Rui": a heading with its people on one line. */
export function headsNames(text: string): boolean {
  const [, heading = '', names = ''] = /^([^:]{1,60}): ?(\p{L}.*)$/su.exec(text) ?? [];
  if (!names || !(isListHeading(heading) || isNamedFamily(heading)) || isCircle(names)) return false;
  return startsWithGivenName(names) || /^\p{Lu}.*(?:,| e| y| and| &) \p{Lu}/u.test(names);
}

/** Parts the names in `text` from its phone, table, answer, head count and comments. */
export function takeRemarks(text: string): { names: string; remarks: Remarks } {
  const remarks: Remarks = { notes: [] };
  const mark = readMark(text);
  if (mark !== undefined) remarks.rsvp = mark ? 'confirmed' : 'declined';
  let rest = undecorated(text).replace(/[^\S\n]+/g, ' ');
  if (headsNames(rest)) {
    const [heading = ''] = rest.split(':', 1);
    if (isNamedFamily(heading)) remarks.family = heading;
    else if (isCircle(heading)) remarks.group = heading;
    if (!TABLE.test(heading)) rest = rest.slice(heading.length + 1).trim();
  }
  const take = (pattern: RegExp): string | undefined => {
    const found = pattern.exec(rest)?.at(-1);
    if (found) rest = rest.replace(found, /^\(\d+\)/.test(found) || !found.startsWith('(') ? ' - ' : ' - (');
    return found;
  };
  const email = take(EMAIL);
  if (email) remarks.notes.push(email);
  // "+2 51 99999-0000" is two companions and a phone. A long dash parts them, since a phone may hold a hyphen.
  rest = rest.replace(/\+([2-68]|1(?= \(?\d\d\)? )) (?=[(\d])/, '+$1 – ');
  const numbered = take(TABLE);
  remarks.phone = take(PHONE)?.replace(/^[^+(\d]+|^\((?!\d+\))/, '');
  const named = NAMED_TABLES.find((pattern) => pattern.test(rest));
  remarks.table = (numbered ?? (named && take(named)))?.replace(/^\p{L}{4,5}[ :#]*/u, '').trim();
  const seats = /\+ ?(\d{3,})/.exec(rest);
  if (seats && Number(seats[1]) > limits.companionsPerGuest) {
    remarks.notes.push((remarks.badCount = seats[0]));
    rest = rest.replace(seats[0], ' ');
  }
  rest = rest.replace(/\([ -]*(?:\([ -]*)?\)/g, ' ');
  rest = rest.replace(/[([]([^()[\]]*)[)\]]/g, (whole, inside: string) => {
    if (/^(?:\+|&|(?:e|y|and|com|con|with) )/i.test(inside)) return ` ${inside} `;
    return readRemark(inside.replace(/^[ ,-]+|[ ,-]+$/g, ''), remarks) ? ' ' : whole;
  });

  const parts = rest
    .split(/ [-–—|=](?= |$)|[–—:]|-(?= ?\d+$)/)
    .map((part) => part.replace(/^[ ,;]+|[ ,;]{1,80}$/g, ''))
    .filter(Boolean);
  // A firm may come before its people: "Campo Alto - Mauro Lemos".
  const [first = '', second = ''] = parts;
  const isKnown = (word: string): boolean => startsWithGivenName(word) || startsWithSurname(word);
  const swap = /^\p{Lu}\S+ \p{Lu}/u.test(second) && startsWithGivenName(second) && !first.split(' ', 6).some(isKnown);
  const [names = '', ...comments] = swap ? [second, first, ...parts.slice(2)] : parts;
  const more: string[] = [];
  for (const comment of comments) {
    if (/^(?:\+|&|(?:e|y|and) )/.test(comment)) more.push(comment);
    else if (readBand(comment) && !readCount(comment)) more.push(`(${comment})`);
    else if (!readRemark(comment, remarks)) remarks.notes.push(comment);
  }
  return { names: [takeEnding(names, remarks), ...more].join(' '), remarks };
}

/** "Ana 3 pessoas", "Ana, 3", "Ana ok". */
function takeEnding(names: string, remarks: Remarks): string {
  const answer = /[ ,](?:ok|confirmad[ao]s?|confirmou|confirmed|n[aã]o vai)$/i.exec(names);
  if (answer && readRemark(answer[0], remarks)) return takeEnding(names.slice(0, answer.index), remarks);
  const count = TRAILING_COUNT.exec(names) ?? /, ?\d{1,2}$/.exec(names);
  const before = names.slice(0, count?.index).replace(/,$/, '');
  if (!count || /(?:[+&]| e| y| and| mais| com| plus)$/.test(before.trim())) return names;
  return readRemark(count[0].replace(/^[ ,]+/, ''), remarks) ? before : names;
}

function readRemark(text: string, remarks: Remarks): boolean {
  const count = readCount(text);
  if (count && count.people <= 50) remarks.count = count;
  else if (ANSWER.test(wordsOf(text))) remarks.rsvp = readRsvp(text);
  else return false;
  return true;
}

/** The age or comment that ends one person's name: "Nino (5 anos)", "Rui (primo)". */
export function takeAside(text: string): { name: string; aside?: string; band?: Band } {
  const found = /\(([^()]*)\)$/.exec(text) ?? /[ ,]+(\d{1,2} ?(?:anos?|años?|years? old|yrs?|meses))$/i.exec(text);
  if (!found?.index) return { name: text };
  const aside = found[1]?.trim() ?? '';
  return { name: text.slice(0, found.index).trim(), aside, band: readBand(aside) };
}
