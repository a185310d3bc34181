import { startsWithGivenName, startsWithSurname } from './known-names';
import { containing, exactly, firstWord, LINKING_WORDS, madeOf, wordsOf } from './words';

const POSSESSIVE = '(?:(?:[ao]s?|an|la|el|sua?s?|seus?|minhas?|meus?|mis?|my|his|her|their|the) )*';

export const PARTNER_WORDS = `espos[ao], marido, mulher, mujer, conjuge, conyuge, namorad[ao], companheir[ao],
  parceir[ao], pareja, wife, husband, spouse, partner, girlfriend, boyfriend, fiancee?, significant other`;
export const CHILD_WORDS = `criancas?, bebes?, nin[ao]s?, menor, menores, child, children, kids?, baby, babies,
  infants?, infantil, infantis, toddlers?`;
const ONE_SEAT_WORDS = `acompanhante, acomp, acompanante, convidad[ao], invitad[ao], guest, plus one, plus 1, companion,
  date, consort, par, noiv[ao], novi[ao], gf, bf, sra, senhora, senora, mrs, filh[ao], hij[ao], son, daughter, mae, pai, madre,
  padre, mama, papa, mom, mum, dad, mother, father, irma, irmao, herman[ao], sister, brother, amig[ao], friend, baba,
  nanny, ninera, net[ao], sogr[ao], sobrinh[ao], prim[ao], cuidadora?, motorista, crianca, bebe, nin[ao], child, kid, baby`;
const MANY_SEAT_WORDS = `acompanhantes, acompanantes, convidad[ao]s, invitad[ao]s, guests, companions, filh[ao]s,
  hij[ao]s, sons, daughters, pais, padres, parents, irmaos, irmas, herman[ao]s, amig[ao]s, friends, net[ao]s, criancas,
  bebes, nin[ao]s, children, kids, pessoas?, personas?, people, adultos?, adults?, others, more, outros, mas`;
const FAMILY_WORDS = 'familia, familiares, family, fam, flia, cia';

/** Words that stand for a companion without naming them: "esposa", "his wife". */
export const ONE_SEAT = new RegExp(`^${POSSESSIVE}${exactly(PARTNER_WORDS, ONE_SEAT_WORDS).source.slice(1)}`);
export const MANY_SEATS = new RegExp(`^${POSSESSIVE}${exactly(MANY_SEAT_WORDS).source.slice(1)}`);
export const FAMILY_SEATS = new RegExp(`^${POSSESSIVE}${exactly(FAMILY_WORDS).source.slice(1)}`);
export const LEADING_POSSESSIVE = new RegExp(`^${POSSESSIVE}`);
export const CHILD = containing(CHILD_WORDS);

/** A seat whose person is not known yet. */
export const NAME_TO_COME = exactly(`tbd, tba, tbc, unknown, unnamed, name unknown, guest name unknown, a definir,
  a confirmar, por confirmar, por definir, sem nome, sin nombre, nao sei o nome, lugar sem nome, info requested, unnamed seat`);
/** What lists write in the name column on a companion's own row. */
export const SEAT_ROW = exactly(
  '(?:and |e |y )?(?:acompanhante|acomp|acompanante|guest|plus one|companion|convidad[ao]|invitad[ao])(?: \\d+)?',
  PARTNER_WORDS,
  'filh[ao](?: \\d)?, hij[ao](?: \\d)?, child(?: \\d)?, crianca(?: \\d)?, bebe, baby',
);

const TITLE = exactly(`sr, sra, srta, srs, sres, senhor, senhora, senor, senora, dr, dra, drs, prof, profa, mr,
  mrs, ms, miss, mx, sir, dame, lord, lady, cllr, rev, pr, pra, pastor, pastora, don, dona, seu, lic, ing, ti[ao], vov?[ao], vo, uncle, aunt(?:ie|y)?, grandma,
  grandpa, abuel[ao], prim[ao], dind[ao], padrinho, madrinha`);

/** One of the usual titles, in the singular or the plural, or any short form with a full stop: "Hon.", "Presb.". */
export function isTitle(word: string): boolean {
  const plain = wordsOf(word);
  return (
    TITLE.test(plain) || (plain.length > 6 && TITLE.test(plain.replace(/e?s$/, ''))) || /^\p{L}{2,6}\.$/u.test(word)
  );
}

/** Starts with a title or a common first name. */
export function startsLikeAPerson(text: string): boolean {
  return startsWithGivenName(text) || TITLE.test(firstWord(text));
}

const SIDE_WORDS = `noiv[ao]s?, novi[ao]s?, brides?, grooms?, casal, couple, ambos, both, mutual, comum, dele, dela, his,
  hers, patern[ao]s?, matern[ao]s?, paternal, maternal, pai, mae, papa, mama, mom, dad, mother, father, aniversariante,
  debutante, formand[ao]`;
const CIRCLE_WORDS = `familias?, familiares, family, families, parentes, parientes, relatives, amig[ao]s, amistades,
  friends, colegas, companeros, colleagues, coworkers, workers, trabalho, trabajo, work, office, escritorio, oficina,
  empresa, faculdade, facul, universidade, universidad, university, uni, college, escola, escuela, colegio, school, igreja,
  iglesia, church, academia, gym, futebol, clube, club, vizinhos, vecinos, neighbou?rs, padrinhos, madrinhas, padrinos,
  madrinas, bridesmaids, groomsmen, damas, daminhas, pajens, cortejo, prim[ao]s, cousins, ti[ao]s, aunts, uncles, avos,
  abuelos, grandparents, irmaos, hermanos, siblings, sobrinhos, pais, padres, parents, lado, parte, side, convidad[ao]s,
  invitad[ao]s, guests, vips?, staff, equipe, team, fornecedores, vendors, proveedores, imprensa, prensa, press,
  patrocinadores, sponsors, autoridades, diretoria, clientes, clients, palestrantes, speakers, board, directors, trustees,
  committee, honou?rees, donors, patrons, volunteers, homenageados, outros, otros, others?,
  criancas, ninos, kids, children, adultos, adults, turma, galera, pessoal, grupo, group, party, extras, homens, mulheres`;

const CIRCLE = containing(CIRCLE_WORDS);
const ONLY_GROUP_WORDS = madeOf(
  SIDE_WORDS,
  CIRCLE_WORDS,
  LINKING_WORDS,
  `lista, list, por, co, high, close, wedding, bridal, extended, immediate, infancia, childhood, proximos,
  distantes, honra, honor, amig[ao], friend, parente, colega, meus?, minhas?, nossos, our, my, mis?, \\d+`,
);
const CIRCLE_OF_SOMEONE =
  /^(?:(?:amig[ao]s|colegas|convidados|invitados|parentes|familiares|primos|tios|turma|galera|pessoal|lado|friends|companeros|vizinhos) (?:d[aeo]s?|del|of|from) |.* (?:friends|side|coworkers|colleagues|relatives)$)/;
const JUST_A_SIDE = exactly('(?:d[ao]s? |del? |la |the )*(?:noiv[ao]s?|novi[ao]s?|bride|groom)');
const SIDE = containing(SIDE_WORDS);
const NAMED_FAMILY = /^(?:(?:the|la|a) )?(?:familia|fam|flia|family) \S|\S (?:family|household)$|^the \S+s$/;

/** "Família da noiva", "Work friends": a circle of guests, not a person and not a household. */
export function isCircle(text: string): boolean {
  const words = wordsOf(text);
  if (JUST_A_SIDE.test(words) || /^(?:[abc] list|lista? [abc])$/.test(words)) return true;
  if (/ (?:e|y|and) /.test(words) && !ONLY_GROUP_WORDS.test(words)) return false;
  return (CIRCLE.test(words) && ONLY_GROUP_WORDS.test(words)) || CIRCLE_OF_SOMEONE.test(words);
}

/** "Gold Sponsors", "Amigos crossfit": a plural for a circle, with a word or two that name nobody. */
export function mentionsCircle(text: string): boolean {
  const words = wordsOf(text).split(' ');
  const isPlural = (word = ''): boolean => /(?:s|committee)$/.test(word) && CIRCLE.test(word);
  const namesNobody =
    !/[\d+&]| (?:e|y|and) /i.test(text) && !words.some((word) => startsWithGivenName(word) || startsWithSurname(word));
  return words.length <= 4 && namesNobody && (isPlural(words[0]) || isPlural(words.at(-1)));
}

/** As the value of a family column: "Noiva", "Paterna" and "Amigos" name no household. */
export function isSide(text: string): boolean {
  const words = wordsOf(text);
  if (/^(?:familia|family|grupo|group|party) \d+$/.test(words)) return false;
  return isCircle(text) || (SIDE.test(words) && ONLY_GROUP_WORDS.test(words));
}

/** "Família Prado", "The Alders". */
export function isNamedFamily(text: string): boolean {
  if (!/fam|flia|household|^\W*the /i.test(text)) return false;
  const words = wordsOf(text);
  return NAMED_FAMILY.test(words) && !/(?:[&+]|\b(?:and|e|y)) ?fam/i.test(text) && !isSide(text);
}

/** Could be one or more people's names: mostly letters, and not an address or a sentence. */
export function isNameLike(text: string): boolean {
  return text.length <= 200 && /^[^\d@]*\p{L}{2}[^@]*$/u.test(text) && (text.match(/\d/g)?.length ?? 0) <= 2;
}

/** Equal, or `other` is just the first name. */
export function isSameName(name: string | undefined, other: string | undefined): boolean {
  return Boolean(name && other) && `${wordsOf(name ?? '')} `.startsWith(`${wordsOf(other ?? '')} `);
}

/** Heads a column or a sheet that is a list of its own: "Família da noiva", "Mesa 3". */
export function isListHeading(header: string): boolean {
  return isCircle(header) || /^(?:mesa|table) \d+(?:$| ?[(:–-])/i.test(header);
}

/** The last word, folded. A first name alone has none. */
export function surnameOf(name = ''): string | undefined {
  return wordsOf(name).split(' ').slice(1).at(-1);
}
