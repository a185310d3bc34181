import type { ListSection } from '@guestlist/domain';
import { readRsvp } from '../../cells/answers';
import { readCount } from '../../cells/counts';
import { hasBullet, headsNames, undecorated } from '../../cells/remarks';
import { NAME, NOT_GUESTS } from '../headers/header-words';
import { startsWithSurname } from '../../words/known-names';
import { isCircle, isNamedFamily, mentionsCircle, NAME_TO_COME, startsLikeAPerson } from '../../words/people-words';
import { containing, exactly, firstWord, LINKING_WORDS, madeOf, startingWith, wordsOf } from '../../words/words';

const TOTAL = startingWith(
  '(?:sub ?|grand )?tota(?:l|is|ls|les), soma, suma, sum, somatorio, contagem, head ?count, quantidade, qtd',
);
const TALLY = madeOf(
  LINKING_WORDS,
  `confirmados, pendentes, recusados, ausentes, presentes, adultos, criancas, pessoas, convidados, convites, pagantes,
  confirmed, pending, declined, attending, invited, adults, children, kids, guests, people, invitados, personas, ninos,
  pendientes, total, todos, everyone, everybody, overall, suman, geral, general, nao, not, faltam, seats, tickets, places, tables, lugares, ingressos, vagas, mesas, sold, remaining, left, available, capacity,
  vendid[ao]s, restantes, disponiveis, livres, ocupad[ao]s, capacidade, limite, saldo, records?, registros?, rows, linhas, count, number, numero, \\d+`,
);
const REMARK =
  startingWith(`obs, observac\\w+, nota, note, notes, ps, atencao, atencion, importante, important, instruc\\w+, lembrar, lembrete,
  preencha, preencher, insira, digite, informe, coloque, escreva, use, favor, por favor, please, fill, enter, type, do not,
  nao (?:altere|apague|remova|esquecer|esqueca), escribe, escriba, ingrese, ingresa, llena, llenar, completar, obrigatorio, opcional,
  required, optional, obligatorio, campo, campos, exemplo, example, e g, ejemplo, ej, lista, listado, guest list, casamento, boda, wedding,
  aniversario, festa, fiesta, atualizad[ao], actualizad[ao], updated, last updated, ultima atualizacao, gerado, generated, generado,
  confiden[ct]ial, source, evento, event, venue, autor, author, exportado, exported, impresso, printed, pagina, page \\d, relatorio, report, oi+, ola, hola, hi, hey, hello, bom dia, boa tarde, boa noite,
  buenos dias, buenas, good morning, segue, seguem, aqui, here, obrigad[ao], gracias, thanks, thank you, valeu, beijos?, bjs?, abracos?,
  saludos, falta, faltam, faltan, depois, acho que, por enquanto, e isso, that all, that it, let me, midia oculta, media omitted, mensagem apagada, fim, end of`);
const EXAMPLE = startingWith('exemplo, example, ejemplo, obrigatorio, required, obligatorio');
const SENTENCE =
  containing(`que, nao, voce, vou, vamos, sao, esta, estao, tem, ainda, quando, mando, depois, deve, devem, ser, you, we, i,
  is, are, be, this, these, if, should, must, still, estan, son los, hay, aviso, lista, list`);
const EMPTY_SEAT = exactly(
  '(?:spare|empty|open|free|vacant) (?:seat|place), spare, vacant, (?:lugar )?(?:vago|livre|libre)',
);
const ANSWER_HEADING =
  exactly(`(?:ja |nao |no )?confirma(?:d[ao]s|ram), cancelad[ao]s, recusad[ao]s, pendentes, pendientes, talvez,
  (?:nao |no )?(?:vao|irao|van|vienen), (?:a|por|faltam?) confirmar, confirmed, declined, regrets, pending, maybes?,
  (?:not )?(?:attending|coming|going)`);
const TABLE_HEADING = /^(?:mesa|table)\b[ :#]*(?:n[º°o.]* ?)?(\d+\b)?/i;

/** `slight` marks a verdict on evidence that a guest's row could show too. */
export type RowVerdict =
  | { kind: 'guest' | 'maybeHeading' | 'otherTable' }
  | { kind: 'text'; slight?: boolean }
  | { kind: 'total'; total?: number }
  | ({ kind: 'heading'; slight?: boolean } & ListSection);

/** How a row sits among its neighbours. */
export interface RowSetting {
  /** The row's name cell, or else its first. */
  text: string;
  inNameColumn: boolean;
  /** The row's other filled cells. */
  others: string[];
  afterBlank: boolean;
  /** No guest comes before it. */
  opensTable: boolean;
  /** A heading comes before it. */
  amongHeadings: boolean;
  /** A cell merged across columns. */
  spans: boolean;
  /** In bold, where most rows are not. */
  bold?: boolean;
  /** What most rows are like. A wide row has more than one cell. */
  usual: { bulleted: boolean; wide: boolean; upperCase: boolean; counted: boolean };
  /** The next row's name cell. */
  next: string;
}

/** True for most names beside other cells, which need none of the work below. */
export function isPlainlyAName(text: string): boolean {
  const first = firstWord(text);
  return (
    !/total|count|[:.\d]/i.test(text) &&
    first !== '' &&
    !TOTAL.test(first) &&
    !TALLY.test(first) &&
    !EXAMPLE.test(first)
  );
}

/** Tells totals, section headings and remarks from guests. */
export function judgeRow(row: RowSetting): RowVerdict {
  const text = undecorated(row.text.slice(0, 400));
  const words = wordsOf(text);
  if (isTotal(row, words)) {
    const numbers = [...row.others, /\d+/.exec(text)?.[0] ?? ''].flatMap((cell) => readCount(cell)?.people ?? []);
    const whole = /^(?:grand )?total(?: geral| general| de (?:pessoas|convidados|invitados)| guests)?(?: \d+.*)?$/.test(
      words,
    );
    return { kind: 'total', total: whole && numbers.length === 1 ? numbers[0] : undefined };
  }
  // A formula copied down the sheet puts a 0 beside each heading.
  const alone = row.others.length === 0 || (row.others.every((cell) => cell === '0') && isCircle(text));
  if (alone && ANSWER_HEADING.test(words))
    return { kind: 'heading', rsvp: readRsvp(words.replace(/(?<=d[ao])s\b/, '')) };
  const personal = startsLikeAPerson(text);
  // Among filled rows, only a template's example or a labelled note is a remark.
  const mayBeRemark = alone || (row.inNameColumn && (row.opensTable || /[:.]/.test(text) || EXAMPLE.test(words)));
  if (!personal && (REMARK.test(words) || /^ex ?[.:]/i.test(text)) && mayBeRemark && !isCircle(text)) {
    // Some of these words are also names, so a short one needs more evidence.
    const short =
      /^(?:hi|ps|ola|use|fill|nota|boda|festa|campos?|note|segue) \S+$/.test(words) && /^\S+ \p{Lu}/u.test(text);
    if (!short) return { kind: 'text', slight: !alone && !row.opensTable };
  }
  if (row.opensTable && !personal && explainsColumns(row, words)) return { kind: 'text' };
  if (!alone && !(row.inNameColumn && TABLE_HEADING.exec(text)?.[1] && besideNumbers(row))) return { kind: 'guest' };
  return judgeLoneCell(row, text, words, personal);
}

/** A template explains its columns in the row under the header. */
function explainsColumns({ text, others }: RowSetting, words: string): boolean {
  if (NAME.test(words) && !NAME_TO_COME.test(words) && !/[+(]/.test(text)) return true;
  const isProse = /^\S+(?: \p{Ll}+){2}/u.test(text);
  return isProse && others.filter((cell) => REMARK.test(wordsOf(cell))).length > 1;
}

/** Slow, so it is asked only of a row whose words suggest a total or a table. */
function besideNumbers({ others }: RowSetting): boolean {
  return others.every((cell) => readCount(cell) !== undefined);
}

function isTotal(row: RowSetting, words: string): boolean {
  if (TOTAL.test(words))
    return /^(?:sub ?|grand )?total/.test(words) || (besideNumbers(row) && !/^sum[a ]+\p{L}+$/u.test(words));
  const named = row.inNameColumn && /\p{L}{2}/u.test(words);
  if (!named && row.others.some((cell) => TOTAL.test(wordsOf(cell)))) return true;
  const counts = /\d/.test(words) || row.others.length > 0;
  const tallies = TALLY.test(words) || (row.usual.counted && / (?:sub)?totals?$/.test(words));
  return counts && tallies && besideNumbers(row) && /\p{L}/u.test(words) && !row.text.startsWith('+');
}

function judgeLoneCell(row: RowSetting, text: string, words: string, personal: boolean): RowVerdict {
  if (!/\p{L}|^\+ ?\d\d?$/u.test(text) || text.startsWith('```') || EMPTY_SEAT.test(words)) return { kind: 'text' };
  // A legend: "* = needs a hotel".
  if (!personal && /^\S{1,12} = \p{L}/u.test(row.text)) return { kind: 'text' };
  if (headsNames(text)) return { kind: 'guest' };
  const label = text.replace(/ ?\(\d+[^)]*\)|[ :=*_-]+$/g, '');
  if (/^(?:\w+ ){1,2}table$/.test(words) && !personal) return { kind: 'heading', table: label };
  const table = TABLE_HEADING.exec(label);
  if (table && (table[1] || words.split(' ').length <= 4)) return { kind: 'heading', table: table[1] ?? label };
  const bulleted = hasBullet(row.text) && !/^[-–—]{2}/.test(row.text);
  const circle = isCircle(label) || (!bulleted && row.usual.wide && mentionsCircle(label));
  if (circle && !(bulleted && row.usual.bulleted && /^(?:pais|padres|parents|avos|abuelos)\b/.test(words))) {
    return { kind: 'heading', group: label };
  }
  if (!personal && NOT_GUESTS.test(words) && words.split(' ').length <= 3 && row.afterBlank)
    return { kind: 'otherTable' };
  const long = words.split(' ').length > 4;
  if (!personal && !bulleted && ((long && SENTENCE.test(words)) || (/[!?]$/.test(text) && long)))
    return { kind: 'text' };

  const marked = row.spans || text.endsWith(':') || /^(?:\*[^*]+\*|[-–—=#_]{2}.*)$/.test(row.text);
  const standsOut = row.usual.bulleted ? !bulleted : row.usual.wide;
  if (isNamedFamily(label) && !/\d/.test(text)) {
    const leads = row.next !== '' && !isNamedFamily(undecorated(row.next));
    const heads = marked || (leads && row.inNameColumn && !bulleted && (row.afterBlank || standsOut));
    if (!heads) return { kind: 'guest' };
    // "Família da Bia" is the bride's side, where "Família da Silva" is a household.
    const owner = /^familia d[ao] (.+)/.exec(words)?.[1] ?? /^(.+)['’]s family$/i.exec(label)?.[1];
    return owner && !startsWithSurname(owner)
      ? { kind: 'heading', group: label }
      : {
          kind: 'heading',
          family: label,
          slight:
            !marked &&
            !wordsOf(row.next)
              .split(' ')
              .some((word) => words.includes(` ${word}`)),
        };
  }
  if (marked || (!personal && isSetLikeHeading(row, text, standsOut)))
    return long ? { kind: 'text' } : { kind: 'heading', group: label, slight: !marked };
  // The lines above a numbered list say what, when and where.
  if (row.opensTable && row.usual.bulleted && standsOut && !personal) return { kind: 'text' };
  return { kind: standsOut && row.inNameColumn && !personal ? 'maybeHeading' : 'guest' };
}

/** The only line without a bullet, or in capitals, above a run of guests. */
function isSetLikeHeading(row: RowSetting, text: string, standsOut: boolean): boolean {
  if (row.usual.bulleted && standsOut && hasBullet(row.next) && row.afterBlank) return true;
  const shouts = text === text.toUpperCase() && /\p{Lu}{3}/u.test(text) && !/\d/.test(text) && !row.usual.upperCase;
  const opensRun = row.next !== '' && (row.afterBlank || (row.amongHeadings && standsOut));
  if (row.bold && row.next !== '') return true;
  return shouts && opensRun && (standsOut || !text.includes(' '));
}
