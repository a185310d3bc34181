import type { AnswerMeaning, Band, Charge } from '@guestlist/domain';
import { PARTNER_WORDS } from '../words/people-words';
import { containing, exactly, remembering, splitCamelCase, startingWith, wordsOf } from '../words/words';

const NOTHING = /^(?:[-–—_.?/\s]*|n\/a|n\/d|null|undefined|nan|#n\/[ad]|#[a-z/0]+[!?])$/i;

/** Empty, or what people and programs write in place of nothing. */
export function isBlank(text: string): boolean {
  return text === '' || (text.length < 12 && NOTHING.test(text));
}

const TICK = /[✓✔✅☑👍]/u;
const CROSS = /[✗✘❌✖🚫👎]/u;
const YES = exactly('s, y, x, 1, ok, true, verdadeiro, verdadero, sim, si, yes, yep, yeah, claro, com certeza');
const NO =
  exactly(`n, 0, false, falso, nao, no, nope?, na, none, nenhum, nenhuma, ninguem, ninguno, ninguna, nadie, nobody,
  no one, nao tem, nao possui, sem, sem acompanhantes?, sin acompanantes?, (?:vou |irei |voy )?(?:sozinh[ao]|sol[ao]), alone,
  so eu, somente eu, apenas eu, solo yo, just me, only me, individual, not allowed, solteir[ao], solter[ao], single, viuv[ao], viud[ao], widow(?:ed|er)?`);

/** The answer that a tick or a cross anywhere in the text gives. */
export function readMark(text: string): boolean | undefined {
  return TICK.test(text) ? true : CROSS.test(text) ? false : undefined;
}

export function readYesNo(text: string): boolean | undefined {
  const words = wordsOf(text);
  if (words === '') return readMark(text);
  return YES.test(words) ? true : NO.test(words) ? false : undefined;
}

export function isYesNo(text: string): boolean {
  return readYesNo(text) !== undefined;
}

const UNDECIDED =
  containing(`pend, pendente, pendiente, pending, aguardando, aguarda, esperando, espera, awaiting, waiting,
  waitlist(?:ed)?, talvez, tal vez, quizas?, maybe, tentative, duvida, duda, indecis[ao], undecided, unsure, not sure, unknown,
  tbd, tbc, definir, nao sei, nao sabe, no se, no sabe, ainda nao, aun no, todavia no, not yet, confirmar[ae]?, to (?:be )?confirm\\w*,
  will confirm, vai ver, (?:sem|sin) (?:resposta|respuesta|retorno|confirmacao|responder|contato), no (?:response|reply|answer|rsvp),
  (?:nao|no|not|n t|\\w+n t) (?:ha )?(?:respond\\w*|repl\\w+|confirm(?:ad[ao]|ou|ed|o)|atende\\w*|visualiz\\w+|contest\\w+|heard),
  unconfirmed, enviad[ao], sent, entregue, invited, convidad[ao], invitad[ao], em aberto, em analise, opened, viewed, visualizado,
  needs action, nao pago, unpaid, provavel\\w*, probabl\\w+, (?:un)?likely`);
const COMING = `attend(?:ing|ed)?, join(?:ing)?, be there, make it, comparec\\w+, particip\\w+, asist\\w+, presente`;
const GOING =
  '(?:going|coming|come|vou|vai|vamos|vao|vem|virao?|ir|irei|irao?|iremos|estarei|estaremos|estare|voy|van?|vienen?|vendran?)';
/** "Vai" and "vou com a Lia" are about the event. "Vai viajar" is not. */
const GOES_THERE = containing(`${GOING}(?:$| (?:\\d|com|con|with|la|ai|ahi|alli|todos|sozinh[ao]|sol[ao]|alone))`);
const NO_WORD = '(?:nao|no|not|cannot|can t|cant|won t|wont|unable)';
const NEGATION = containing(NO_WORD);
const CAN = '(?:posso|pod\\w+|pued\\w+|consegu\\w+)';
/** The no must be about coming: "não vou", "won't be able to make it", but not "não vejo a hora de ir". */
const NOT_COMING = containing(
  `${NO_WORD} (?:(?:be|able|to|longer|mais|a|${CAN}) )*(?:${GOING}|${containing(COMING).source}|available)`,
  `${NO_WORD} (?:posso|pod\\w+|pued\\w+)$, this time, dessa vez, desta vez, thanks?, obrigad[ao], gracias`,
);
const DECLINED =
  containing(`regrets?, regretfully, declin\\w+, recus\\w+, rechaz\\w+, cancel\\w+, ausente, ausencia, absent,
  desist\\w+, negad[ao], negativo, infelizmente, unfortunately, sadly, sorry, apolog\\w+, lamento, lamentablemente, reembolsad[ao],
  estornad[ao], expirad[ao], expired, refunded, void(?:ed)?, anulad[ao], rejected, rejeitad[ao], miss, no show, from afar`);
const CONFIRMED = containing(
  COMING,
  `sim, si, yes, confirm\\w+, conf, accept\\w*, aceit\\w+, acept\\w+, count me in, ^ja$, ^ok, booked, aprovad[ao], approved,
  aprobad[ao], pag(?:ad)?[ao], paid, completed?, checked in, registered, valid[ao]?, ativo, activo, active, emitid[ao], issued, concluid[ao],
  finalizad[ao],
  com certeza, claro, absolutely, definitely, of course`,
);

/** 'none' for an answer that is still open, and undefined for text that is not an answer. */
export const readRsvp = remembering((text): AnswerMeaning | undefined => {
  const words = wordsOf(splitCamelCase(text));
  if (words === 'none' || words === 'na' || words === 'p') return 'none';
  const plain = readYesNo(text);
  if (plain !== undefined) return plain ? 'confirmed' : 'declined';
  // "Sim, não perco por nada", "Wouldn't miss it".
  if (/^(?:sim|si|yes) |\b(?:wouldn t miss|can t wait|nao perc\w+|nao perderia|no me lo pierdo)\b/.test(words)) {
    return 'confirmed';
  }
  if (UNDECIDED.test(words)) return 'none';
  if (DECLINED.test(words) || /^(?:n[aã]o|no) ?[,.!(–-]/i.test(text)) return 'declined';
  // "Não vai" is a refusal, but "não consegui falar" is no answer at all.
  if (NEGATION.test(words)) return NOT_COMING.test(words) ? 'declined' : undefined;
  return CONFIRMED.test(words) || GOES_THERE.test(words) || words === 'c' ? 'confirmed' : undefined;
});

const BANDS: [Band, RegExp][] = [
  ['infant', containing('bebes?, baby, infant, infante, colo, toddler, meses, months?')],
  ['teen', containing('adolescentes?, teens?, teenager, jovem, joven, youth')],
  ['child', containing('criancas?, child, children, kids?, nin[ao]s?, infantil, menor')],
  ['adult', containing('adult[ao]s?, adults?, idos[ao], senior, maior, mayor')],
];

/** A band in words, or an age in years. */
export function readBand(text: string): Band | undefined {
  const words = wordsOf(text.replace(/^(\d+)[.,]\d+$/, '$1'));
  const named = BANDS.find(([, pattern]) => pattern.test(words));
  if (named) return named[0];
  const years = /^(?:aged? |\d+ (?:a |to )?)?(\d{1,3}) ?(?:anos?|years?(?: old)?|yrs?|yo)?$/.exec(words)?.[1];
  if (years === undefined) return undefined;
  const age = Number(years);
  return age < 3 ? 'infant' : age < 12 ? 'child' : age < 18 ? 'teen' : 'adult';
}

/** Only in a column of bands do A and C stand for adult and child. */
export function readBandOrInitial(text: string): Band | undefined {
  return /^a$/i.test(text) ? 'adult' : /^c$/i.test(text) ? 'child' : readBand(text);
}

const CHARGES: [Charge, RegExp][] = [
  ['half', startingWith('meia, meio, half, media, medio')],
  ['free', startingWith('cortesia, gratis, gratuit[ao], isent[ao], free, comp, complimentary, nao pagante, nao paga')],
  ['staff', startingWith('fornecedor, staff, supplier, vendor, proveedor, equipe')],
  ['full', startingWith('inteir[ao], integral, full, pagante, complet[ao], enter[ao]')],
];

export function readCharge(text: string): Charge | undefined {
  const words = wordsOf(text);
  return CHARGES.find(([, pattern]) => pattern.test(words))?.[0];
}

const LEAD_ROLE =
  exactly(`titular, principal, (?:convidad|invitad)[ao](?: principal| titular)?, (?:main |primary )?guest,
  primary, main, host, head, lead, responsavel`);
const COMPANION_ROLE = exactly(
  PARTNER_WORDS,
  'acompanhante, acomp, acompanante, dependente, companion, plus one, additional guest, filh[ao], hij[ao], son, daughter',
);

/** For a column that says which rows are guests, and which are companions of the guest above. */
export function readRole(text: string): 'guest' | 'companion' | undefined {
  const words = wordsOf(text);
  return COMPANION_ROLE.test(words) || text === '+1' ? 'companion' : LEAD_ROLE.test(words) ? 'guest' : undefined;
}

/** The same, where the column may also ask "Is a companion?". */
export function readRoleOrTick(text: string): 'guest' | 'companion' | undefined {
  const tick = readYesNo(text);
  return tick === undefined ? readRole(text) : tick ? 'companion' : 'guest';
}
