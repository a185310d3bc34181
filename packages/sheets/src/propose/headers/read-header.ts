import type { ColumnMeaning } from '@guestlist/domain';
import { remembering, splitCamelCase, wordsOf } from '../../words/words';
import * as H from './header-words';

/** What a header alone suggests. The kinds that are not meanings are settled by the column's values. */
export type HeaderKind =
  | ColumnMeaning
  | 'family'
  | 'invitation'
  | 'status'
  | 'answered'
  | 'maybePhone'
  | 'rowNumber'
  | 'leadId'
  | 'unknown'
  | 'none';

export interface HeaderClue {
  kind: HeaderKind;
  words: string;
  /** Among columns of one kind, the highest wins. */
  rank: number;
  /** Names the companion whom the column is about, as "Partner first name" and "Partner meal" both do. */
  slot?: string;
  /** A buyer's name or a nickname: used only where the guest's own is missing. */
  standIn?: boolean;
  /** It has other words too, which may change its sense: "Account partner", "Kids chairs". */
  loose?: boolean;
}

export function headerWords(header: string): string {
  const spaced = splitCamelCase(header)
    .replace(/(\p{L})(\d)/gu, '$1 $2')
    .replace(/\+ ?1/, ' plus one ')
    .replace(/(?:#|\bn[º°]) ?(\d)?/gi, (_, digit?: string) => ` ${digit ?? 'n '}`);
  return wordsOf(spaced)
    .replace(
      /\b(?:optional|opcional|required|obrigatorio|obligatorio|requerido|[sy] n|(?:sim|yes|si) (?:ou |or |o )?na?o)\b/g,
      '',
    )
    .replace(/ +/g, ' ')
    .trim();
}

export const readHeader = remembering((header): HeaderClue => {
  const words = headerWords(header);
  if (header === '') return { kind: 'none', words, rank: 1 };
  // A form's question often explains itself in brackets, with words that belong to other columns.
  const main = headerWords(header.replace(/\((?!(?:first|last|middle|\w{1,3})\)).{4,}\)/is, ''));
  const clue = classify(main, words);
  return { rank: 1, ...(clue.kind === 'unknown' ? classify(words, words) : clue), words, loose: isLoose(main) };
});

const ABOUT_GUESTS = new RegExp(
  [
    H.COMPANION,
    H.CHILDREN,
    H.ADULTS,
    H.FIRST_NAME,
    H.LAST_NAME,
    H.WHOLE_NAME,
    H.NAME,
    H.PERSON,
    H.HOW_MANY,
    H.SEATS,
    H.FAMILY,
    H.INVITATION,
    H.GROUP,
    H.IDENTIFIER,
    H.MAYBE_COMPANION,
    H.RSVP,
    H.BAND,
    /\b(?:allowed|permit\w+|max\w*|anos|years|under)\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** A short header is loose by one unknown word. A question has many, so it is loose unless it asks who comes. */
function isLoose(words: string): boolean {
  if (words.split(' ').length > 3)
    return (
      ![H.MAYBE_COMPANION, H.RSVP, H.NAME, H.SEATS, H.FAMILY, H.SURELY_COMPANION, /\d/].some((asks) =>
        asks.test(words),
      ) && /\p{L}{4}/u.test(words.replace(ABOUT_GUESTS, ''))
    );
  return /\p{L}{4}/u.test(words.replace(ABOUT_GUESTS, ''));
}

/** "Sobrenome da família" is a household's key even where it completes first names. "Family name" is only a surname. */
export function isFamilySurname({ kind, words }: HeaderClue): boolean {
  return kind === 'family' && H.LAST_NAME.test(words);
}

type Clue = Pick<HeaderClue, 'kind'> & Partial<HeaderClue>;

function classify(words: string, whole: string): Clue {
  if (H.COMPANION_OF.test(words)) return { kind: 'companionOf' };
  if (H.INCLUDING_YOU.test(whole) && H.HOW_MANY.test(words)) return { kind: 'partySize', rank: 3 };
  return aboutCompanion(words, whole) ?? aboutContact(words) ?? aboutName(words) ?? aboutParty(words);
}

function aboutCompanion(words: string, whole: string): Clue | undefined {
  const number = /\b0*(\d+)\b/.exec(whole)?.[1] ?? '';
  const numbered =
    Number(number) > 1 &&
    /\b(?:nome|name|nombre|guest|convidado|invitado|pessoa|person|persona|adult|adulto) \d/.test(words);
  const child = H.CHILDREN.test(words);
  const counted = H.HOW_MANY.test(words);
  if (!H.COMPANION.test(counted ? whole : words) && !child && !numbered) return undefined;
  if (child && H.ADULTS.test(words)) return { kind: counted ? 'partySize' : 'band' };
  // "Nome do convidado e acompanhante" is the guest's column.
  if (
    /^(?:nomes? d[oa]s? )?(?:nome|name|nombre|convidados?|guests?|invitados?) (?:e |y |and )(?:\w+ )?(?:acomp|compan|plus|partner)/.test(
      words,
    )
  ) {
    return { kind: 'name', rank: 2 };
  }
  const slot = `${child ? 'child' : 'companion'} ${number}`;
  if (counted && !H.OTHER.test(words)) return { kind: child ? 'children' : 'companionCount' };
  const named = H.NAME.test(words);
  if (
    H.PHONE.test(words) ||
    H.MAYBE_PHONE.test(words.split(' ', 1)[0] ?? '') ||
    (H.OTHER.test(words.replace('a date', '')) && !named)
  ) {
    return { kind: 'field', slot };
  }
  if (H.LAST_NAME.test(words) && !H.WHOLE_NAME.test(words)) return { kind: 'companionLastName', slot };
  if (!named) {
    if (H.TABLE.test(words)) return { kind: 'table', slot };
    if (H.BAND.test(words) && !/\b(?:criancas|children|kids|ninos) .*\d/.test(words)) return { kind: 'band', slot };
    if (/\b(?:rsvp|status|confirm\w+|attending|presenca)\b/.test(words)) return { kind: 'rsvp', slot };
  }
  return { kind: child ? 'childNames' : 'companions', slot };
}

function aboutContact(words: string): Clue | undefined {
  const phone = H.PHONE.test(words);
  if (H.COUNTRY_CODE.test(words) && !/\b(?:com|with|con|incl\w*|ddd)\b/.test(words)) {
    if (!phone || /\b(?:country code|ddi d[eo])\b/.test(words)) return { kind: 'countryCode' };
  }
  if (H.AREA_CODE.test(words) && !phone && !/\bn(?:umero|umber)?\b/.test(words)) return { kind: 'areaCode' };
  if (phone && /\b(?:label|type|tipo)\b/.test(words)) return { kind: 'ignore' };
  if (phone && /\b(?:emergenc\w+|fax|enviad[ao]|sent)\b/.test(words)) return { kind: 'field' };
  if (phone && H.NAME.test(words) && !H.OTHER.test(words)) return { kind: 'name' };
  if (phone) return { kind: 'phone', rank: H.BUYER.test(words) ? 0 : H.MOBILE.test(words) ? 2 : 1 };
  if (H.AREA_CODE.test(words) || H.MAYBE_PHONE.test(words)) return { kind: 'maybePhone' };
  return undefined;
}

function aboutName(words: string): Clue | undefined {
  if (H.HOW_MANY.test(words)) return undefined;
  if (H.TICKET_HOLDER.test(words)) return { kind: 'name', rank: 4 };
  const part = H.WHOLE_NAME.test(words) && H.NAME.test(words) ? undefined : namePart(words);
  const named = part !== undefined || H.NAME.test(words);
  if (
    H.BUYER.test(words) &&
    !H.OTHER.test(words.replace(/\bcracha\b/, '')) &&
    (named || /^\S+(?: by| por)?$/.test(words))
  ) {
    return { kind: part ?? 'name', standIn: true };
  }
  if (part === 'lastName' && H.FAMILY.test(words)) return { kind: 'family', rank: 2 };
  if (part)
    return {
      kind: H.OTHER.test(words) || /\bemergenc/.test(words) ? 'field' : part,
      rank: H.PERSON.test(words) ? 2 : 1,
    };
  if (H.ONLY_ABOUT_THE_GUEST.test(words) && (named || H.PERSON.test(words)) && !H.GROUP.test(words)) {
    if (!named && /\b\d/.test(words) && !words.endsWith(' 1')) return undefined;
    return {
      kind: 'name',
      rank: 2 + Number(named) + Number(named && (H.PERSON.test(words) || H.WHOLE_NAME.test(words))),
    };
  }
  if (/\b(?:seu nome|your name|tu nombre|su nombre)\b/.test(words)) return { kind: 'name', rank: 2 };
  if (H.INVITATION.test(words) && /\b(?:titulo|title)\b/.test(words)) return { kind: 'label' };
  if (!named || H.TABLE.test(words)) return undefined;
  if (H.INVITATION.test(words) && !H.PERSON.test(words) && !/\b(?:seu|your|tu|su|complet[ao]|full)\b/.test(words))
    return { kind: 'label' };
  if (H.WHOLE_NAME.test(words) && !/\b(?:empresa|company|pai|mae|event\w*)\b/.test(words))
    return { kind: 'name', rank: 2 };
  if ((H.FAMILY.test(words) || H.GROUP.test(words)) && !/\b(?:names|nomes|nombres)\b/.test(words)) return undefined;
  return H.OTHER.test(words) || (H.EVENT.test(words) && !H.PERSON.test(words)) ? { kind: 'field' } : { kind: 'name' };
}

function namePart(words: string): ColumnMeaning | undefined {
  if (H.MIDDLE_NAME.test(words)) return 'middleName';
  if (H.FIRST_NAME.test(words)) return H.LAST_NAME.test(words) ? 'name' : 'firstName';
  return H.LAST_NAME.test(words) ? 'lastName' : undefined;
}

function aboutParty(words: string): Clue {
  if (H.AUTHORISED.test(words)) return { kind: 'authorisedBy' };
  if (words === 'no') return { kind: 'rowNumber', rank: 0 };
  if (H.REGRETS.test(words)) return { kind: 'rsvp', rank: 0 };
  if (/^(?:yes|sim|si)$/.test(words)) return { kind: 'rsvp' };
  if (H.ANSWERED.test(words) && !H.OTHER.test(words)) return { kind: 'answered' };
  if (H.BAND.test(words)) return { kind: 'band' };
  if (H.OTHER_YEARS.test(words)) return { kind: 'field' };
  if (/^relationship to\b/.test(words)) return { kind: 'group' };
  if (/\brsvp\b/.test(words) && !H.OTHER.test(words) && !H.NOTES.test(words))
    return { kind: 'rsvp', rank: H.SIDE_EVENT.test(words) ? 1 : 3 };
  // "Presente" is also a gift.
  const question = words.split(' ').length > 3 || /\bestar\w* presente\b/.test(words);
  if (H.OTHER.test(words) && !(question && /\b(?:presente|presenca|comparecer\w*|attend\w*)\b/.test(words))) {
    return { kind: 'field' };
  }
  if (H.NOTES.test(words)) return { kind: 'notes' };
  if (/^(?:e |is )?vip$/.test(words)) return { kind: 'vip' };
  if (H.ADULTS.test(words)) return { kind: 'adults' };
  if (H.PART_OF_COUNT.test(words)) return { kind: 'adults', rank: 0 };
  if (H.TABLE.test(words) && !H.SEATS.test(words)) return { kind: H.NOT_THE_TABLE.test(words) ? 'field' : 'table' };
  const counted = H.HOW_MANY.test(words) || H.SEATS.test(words);
  const identifies =
    /\b(?:n|no|num|numero|nro) de (?:convite|pedido|venda|familia|grupo|orden|invitacion|reserva)$/.test(words);
  if (counted && !identifies && !(H.GROUP.test(words) && !H.HOW_MANY.test(words))) {
    if (H.ORDER.test(words) && !H.SEATS.test(words)) return { kind: 'field' };
    const doubtful = /\b(?:confirm\w+|attending|maybe|declined|coming)\b/.test(words);
    return { kind: 'partySize', rank: doubtful ? 0 : H.SURELY_WITH_GUEST.test(words) ? 2 : 1 };
  }
  if (H.STATUS.test(words)) return { kind: 'status', rank: H.RSVP.test(words) ? 2 : 0.5 };
  if (H.RSVP.test(words) && !H.IDENTIFIER.test(words.replace(/\bno\b/g, '')))
    return { kind: 'rsvp', rank: H.SIDE_EVENT.test(words) ? 1 : 2 };
  if (H.CHARGE.test(words)) return { kind: 'charge' };
  const key = H.IDENTIFIER.test(words);
  if (H.ORDER.test(words)) return { kind: key || !words.includes(' ') ? 'household' : 'field' };
  if (H.GROUP.test(words))
    return {
      kind: key
        ? 'household'
        : /\b(?:familiar?|family)\b/.test(words) && !/\b(?:lado|side)\b/.test(words)
          ? 'family'
          : 'group',
      rank: /^(?:grupo|group)$/.test(words) ? 3 : 2,
    };
  if (H.FAMILY.test(words)) return { kind: key ? 'household' : 'family', rank: key ? 3 : 2 };
  if (H.INVITATION.test(words)) return { kind: key ? 'household' : 'invitation', rank: 3 };
  if (key && H.LEAD.test(words)) return { kind: 'leadId' };
  return { kind: H.ROW_NUMBER.test(words) ? 'rowNumber' : 'unknown' };
}
