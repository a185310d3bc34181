import { CHILD_WORDS, PARTNER_WORDS } from '../../words/people-words';
import { containing, exactly, LINKING_WORDS, madeOf } from '../../words/words';

const NAME_WORDS = 'nomes?, names?, nombres?, fullname';
const PERSON_WORDS = `convidad[ao]s?, invitad[ao]s?, guests?, participantes?, participants?, attendees?, asistentes?,
  invitees?, registrants?, pessoas?, personas?, person, people, inscrit[ao]s?, titular, integrantes?, membros?, members?, miembros?,
  alun[ao], formand[ao], colaborador, funcionario, employee, hospede, holder, portador, beneficiario, quem, who, quien`;

export const NAME = containing(NAME_WORDS, 'se chama, te llamas');
export const BARE_NAME = exactly('(?:nome|name|nombre)(?: completo)?');
export const SEVERAL_PEOPLE = containing(
  'guests, convidados, invitados, nomes, names, nombres, integrantes, membros, members, todos, everyone',
);
export const PERSON = containing(PERSON_WORDS);
/** A header with no word that would make it the name of something else. */
export const ONLY_ABOUT_THE_GUEST = madeOf(
  NAME_WORDS,
  PERSON_WORDS,
  LINKING_WORDS,
  `complet[ao]s?, full, principal, main, primary, lead, seu, teu, su, tu, your, qual, cual, es, what, is, lista, list,
  display, 1, sobrenome, apellidos?, apelido, first, last, surname, contato, contact, contacto, cliente, customer, client`,
);
/** Someone who brings others, and so may be written again for each of them. */
export const HOST = containing('titular, colaborador, funcionario, employee, alun[ao], formand[ao], member, socio');
export const TICKET_HOLDER = exactly(
  'ticket ?holder(?: name)?, (?:titular|portador) (?:do|del) (?:ingresso|boleto|bilhete), nome no ingresso, name on (?:the )?ticket',
);
export const FIRST_NAME = containing(
  'first ?names?, given ?name, forename, primeiro nome, primer nombre, nome proprio, prenome, nombre de pila, fname, first$',
);
export const MIDDLE_NAME = containing(
  'middle ?name, middle initial, ^middle$, nome do meio, segundo nome, segundo nombre, additional name',
);
export const LAST_NAME = containing(
  'last ?names?, surnames?, sobrenomes?, apellidos?, ultimo nome, lname, last$, ^apelidos$',
);
export const WHOLE_NAME = containing(
  '(?:nome|nombres?|name|first) (?:e |y |and )?(?:sobrenome|apelido|apellidos?|surname), (?:first|and) last, complet[ao]s?, full',
);
export const BUYER =
  containing(`buyer, purchaser, booker, host, anfitriao, (?:bought|booked|purchased|ordered) by, comprado por, billing, compradora?, pagador, customer, cliente, responsavel, responsable,
  cracha, badge, nickname, apelido, apodo, file as`);

export const COMPANION = containing(
  PARTNER_WORDS,
  `acompanhantes?, acomp, acompanhad[ao], acompanantes?, acompanad[ao], companions?, plus ?ones?, plus \\ds?, ^addt?l$, mais 1, dependente?s?, agregados?,
  accompanying, accompanied, ^extras?$, ^additional$, ^adicionais$, ^adicional(?:es)?$, bring(?:ing)? (?:a guest|a date|someone|somebody|anyone|anybody|guests),
  (?:additional|extra|other) (?:guests?|people|persons?|names|attendees?|seats?|tickets?), your guests?, quem (?:vai|vem|ira) com,
  (?:convidados?|invitados?|pessoas?|personas?|convites?|pases?|boletos?) (?:extras?|adicion\\w+|a mais), alguem, alguien, (?:anyone|someone) (?:be )?(?:joining|coming), ^guest (?:allowed|permitted), (?:with|and) guest$, com direito a, others (?:in|attending|coming),
  (?:outr[ao]s|demais) (?:nomes|convidados|membros|pessoas|integrantes), ^dep \\d, ^so (?:first|last|name), com voce, contigo, with you, alem de voce, besides you,
  (?:excluding|not including|not counting) (?:you|yourself), sem contar voce, second guest,
  (?:everyone|anyone|who) else, quem mais, quien mas, com quem, con quien, with whom, mais quant[ao]s, quant[ao]s a mais,
  how many (?:more|others), secondary (?:guest|first|last|name), add?t?n? l guests?, addt?l guests?,
  nomes? del[ae]s?, their (?:full )?names?, sus nombres, nombres de ellos, ^familiares$, ^par$, (?:do|seu) par$`,
);
/** Unlike "partner" or "kids", these have no other sense in a list of people. */
export const SURELY_COMPANION = containing('acomp\\w*, dependent\\w*, companions?, plus ?ones?');
export const HALF_OF_A_COUPLE = exactly(
  '(?:nome d[ao] )?(?:ele|ela|him|her|homem|mulher|marido|espos[ao]|husband|wife|padrinho|madrinha|padrino|madrina)',
  '(?:partner|spouse|conjuge) [12]',
);
/** Over people these are companions, but "Bringing" may as well be over dishes. */
export const MAYBE_COMPANION = containing(
  'acompanham?, accompanies, juntos?, leva\\w*, traz\\w*, lleva\\w*, bring\\w*, along, together, familiares, parentes, relatives, members, (?<!falar |ver )com$, con$, with$',
);
/** Beside a word for an id, the person whom the row belongs to. */
export const LEAD = containing(
  'titular, responsavel, responsable, principal, anfitriao, host, primary, main, lead, parent',
);
export const CHILDREN = containing(CHILD_WORDS, 'filh[ao]s?, hij[ao]s?, chd, crianc, cri');
export const ADULTS = containing('adult[ao]s?, adults?, adul, adt, maiores, mayores');
/** Other ways to count a party in parts. */
export const PART_OF_COUNT = exactly('homens, mulheres, hombres, mujeres, men, women, (?:nao )?pagantes');
export const COMPANION_OF =
  containing(`(?:acompanhante|acompanante|dependente) de(?: quem)?$, (?:companion|guest|plus one) of$,
  ^(?:e|es|is) (?:an? )?(?:acompanhante|acompanante|dependente|plus one|companion)$, vinculado a, linked to`);
export const INCLUDING_YOU = containing(
  '(?<!not )(?:incluindo|including|incluyendo\\w*|incl|contando|counting), total de pessoas',
  '(?:convidado|titular|invitado|voce|you|guest) (?:e |y |and |mais |plus )?(?:acomp\\w*|companions), total (?:com|con|with)',
);
export const HOW_MANY =
  containing(`qtd\\w*, qtde?, qt, qnt\\w*, qde, quant\\w*, qty, cant, cantidad, cuant[ao]s, how many, count,
  headcount, party of$, total, size, tamanho, tamano, (?:number|no|n|num|nro|numero|nr) (?:of|de|in|attending|coming|confirm\\w+)`);
export const SEATS =
  containing(`pax, people, pessoas, personas, persons, guests, convidados, invitados, attendees, asistentes,
  lugares, assentos, seats, asientos, cupos?, pases, passes, boletos, ingressos, entradas, tickets, convites, invitaciones,
  invites, senhas, pulseiras, vagas, admits?, invited, plazas, individuais, cubiertos, accesos, tarjetas, heads, places, spots, covers, integrantes, membros`);
export const SURELY_WITH_GUEST = containing(
  'total, size, tamanho, pessoas, personas, people, pax, headcount, party, boletos, pases, lugares, seats',
);

export const PHONE =
  containing(`telefones?, telefonos?, telephone, tel, telf, tlf, telef, fones?, phones?, phonenumber, celular(?:es)?, cel, cell,
  cellphone, iphone, mobile, movil, telemovel, tlm, whats ?app, whats, wh?atsap+, wpp, zap, zapzap, whatts\\w*, sms, contact (?:number|no)`);
export const MOBILE = containing(
  'celular(?:es)?, cel, cell, cellphone, iphone, mobile, movil, telemovel, wh?at\\w+, wpp, zap',
);
export const MAYBE_PHONE = exactly(
  '(?:numero (?:de |para )?)?(?:contatos?|contactos?|contact(?: info)?), numero, number',
);
export const COUNTRY_CODE = containing(
  'ddi, country code, (?:codigo|cod) (?:d[eo]l? )?pais, dial(?:ing)? code, calling code, (?:intl|international) (?:code|prefix), indicativo, prefijo, (?:lada|codigo) internacional',
);
export const AREA_CODE = containing('ddd, area code, (?:codigo|cod) (?:de )?area, lada');
export const TABLE = containing('mesas?, tables?, tbl, seating, seated, sentad[ao]s?');
export const NOT_THE_TABLE = containing('request\\w*, prefer\\w+, host, captain, sponsor, anfitri\\w+, responsavel');
/** The door is the reception's, so an answer about these counts only where there is no other. */
export const SIDE_EVENT = containing(
  'ceremony, cerimonia, ceremonia, igreja, rehearsal, ensaio, brunch, welcome, shower, cha',
);
/** These verbs ask about the event only at the header's end or before a place: "Vai beber?" is another question. */
const COMES = '(?:vai|vao|vem|va|ir|ira|vira|vienes?|vienen|vendra[ns]?|going|coming|come|accept\\w*|participara?)';
const TO_THE_EVENT = '(?:to|on|or|ou|o|a|a[lo]|n[ao]|d[ao]|para|pr[ao]|\\d+|(?:the )?invit\\w+|declin\\w+|regrets?)';
export const RSVP = containing(
  `rsvp, r s v p, confirm\\w*, conf, presenca, asistencia, asist(?:e|ira|iras|iran|ir), attending, attend, attendance,
  comparec\\w+, resposta, respuesta, response, reply, join us, joining, make it, be there, estara? presente, acompanas,
  acompanaras, contar com voce, conosco, com a gente, con nosotros, celebrat\\w+ with us`,
  `${COMES}$, ${COMES} ${TO_THE_EVENT}`,
);
export const COMES_WITH = containing(`${COMES}s? (?:com|con|with)$`);
export const REGRETS = exactly(
  'no, nao, nao (?:vai|vao|vem|irao?|comparecerao?), recus\\w+, declin\\w+, regrets?, not (?:attending|coming), no asiste, cancel\\w+, refunded, reembolsado',
);
/** Says whether an answer came, not what it was. */
export const ANSWERED = containing(
  'received, returned, responded, replied, recebid[ao], respondeu, respondid[ao], respondio',
);
export const STATUS = containing('status, situacao, situacion, estado, estatus, retorno');

export const ORDER = containing(
  'order, confirmation (?:code|number|n|no|id), purchase, sale, venda, venta, pedido, orden, compra, booking, localizador, reserva, reservation, transaction, transacao',
);
export const FAMILY = containing(
  'familias?, family, households?, party, nucleo, hogar, casal, couple, ^fam$, ^casa$, ^house$, ^chave$, ^key$',
);
export const INVITATION = containing(
  'convite, invitation, invite, invitacion, envelope, sobre, addressee, mailing name',
);
export const IDENTIFIER = containing(
  'id, cod, codigo, code, key, chave, clave, n, no, nr, nro, num, numero, number, ref, reference, referencia',
);
/** Numbers under these are no phones, however well they would dial. */
export const SERIAL = containing('id, cod, codigo, code, barcode, ref, matricula, protocolo, folio, ticket, ingresso');
export const GROUP =
  containing(`grupos?, groups?, lado, side, categoria, category, circulo, circle, turma, relationship to,
  convidad[ao]s? (?:de|d[ao]|por), invitad[ao]s? (?:de|por), invited by, quem convidou, de parte, ^lista$, ^list$, origem`);
export const BAND = containing(
  'faixa etaria, ^faixa$, idades?, edad(?:es)?, ages?, adulto? (?:ou |o |or )?(?:crianca|nino|child|kid), crianca (?:ou )?adulto',
);
export const CHARGE = containing('custo, cobranca, charge, pagante, pagamento, payment, tarifa');
export const NOTES = containing('obs, observac\\w+, notes?, notas?, comments?, comentarios?, remarks?, anotac\\w+');
export const AUTHORISED = containing('autorizado por, authori[sz]ed by');
export const ROW_NUMBER = exactly('n, no, nr, nro, num, numero, number, ordem, seq, item, id, index, linha, row');

/** Common headers that hold none of the above, whatever other words they have. */
export const OTHER =
  containing(`e ?mail, mail, correo, cpf, cnpj, rg, dni, nif, ssn, cedula, documento, document, passaporte, passport,
  endereco, address, direccion, street, rua, bairro, cep, zip, postal, postcode, cidade, city, ciudad, uf, country, pais,
  restric\\w+, diet\\w*, alerg\\w+, allerg\\w+, meals?, menus?, prato, entree, cardapio, food, bebida, drink, genero, gender, sexo, sex,
  parentesco, relacao, relacion, relationship, relation, vinculo, timestamp, carimbo, marca temporal, data, date, fecha, hora, time,
  nascimento, birthday, empresa, company, organi[sz]ation, organizacao, cargo, job, title, titulo, tratamento, prefix, suffix,
  phonetic, gift, presente, regalo, thank you, song, musica, cancion, mensagem, message, mensaje, recado, hotel, hospedagem,
  transporte, shuttle, onibus, autobus, bus, van, parking, estacionamento, camiseta, shirt, shoe, chinelo, sandalia, calcado, placa, check ?in, checked in, tags?, labels?, tipo, type,
  enviad[ao]s?, entregues?, sent, delivered, valor, preco, precio, price, paid, pago, amount, fees?, tax, usuario, username, photo, fax,
  estado civil, quarto, room, noites, nights`);
export const EVENT = containing(
  'event, evento, venue, local, lote, ticket, ingresso, file, arquivo, pai, mae, noiv[ao]s?',
);
/** Headers and titles of tables that list things, not guests. */
export const NOT_GUESTS =
  containing(`produtos?, productos?, products?, ite[mn]s?, descricao, descripcion, description, concepto,
  fornecedor(?:es)?, proveedor(?:es)?, vendors?, suppliers?, servicos?, servicios?, services?, orcamento, orcado, presupuesto, budget,
  despesas?, gastos?, expenses?, financ\\w+, finanzas, money, pagamentos, payments, contratos, contracts, custos, costs, tarefas?, tareas?, tasks?, checklist, to do, cronograma, timeline, schedule,
  resumo, resumen, summary, legenda, legend, instrucoes, instrucciones, instructions, presentes, gifts, regalos, musicas, canciones, songs, playlist, capacidade, capacity`);
export const MONEY = containing(
  'valor, preco, precio, price, cost, custo, costo, amount, monto, importe, deposit, saldo',
);
/** "Years attending" is no answer to this invitation, and no head count. */
export const OTHER_YEARS =
  /^(?:(?:n|no|number|numero) (?:of|de) )?(?:years|anos|times|vezes) |\b(?:(?:last|previous|prior) years?|ano (?:passado|pasado|anterior))\b/;
