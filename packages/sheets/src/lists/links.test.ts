import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a loose word over people',
    'Nome,Vai com\nOtto Weiss,Uli Weiss\nIara Melo,',
    ['Otto Weiss / Uli Weiss', 'Iara Melo'],
  ],
  ['the same word over dishes', 'Name,Bringing\nOtto Weiss,Potato salad\nIara Melo,Wine', ['Otto Weiss', 'Iara Melo']],
  ['a bare "who?" after a yes', 'Nome;Leva alguém?;Se sim, quem?\nOtto;Sim;Uli\nIara;Sim;', ['Otto / Uli', 'Iara / ?']],
  [
    'an id that points to the guest',
    'ID,Nome,ID do titular\n1,Otto,\n2,Ciro,3\n3,Iara,3\n4,Uli,1',
    ['Otto / Uli', 'Iara / Ciro'],
  ],
  ["the guest's id as a shared key", 'Name,Primary guest ID\nOtto,A7\nIara,B2\nUli,A7', ['Otto / Uli', 'Iara']],
  [
    "a family's surname beside whole names",
    'Sobrenome da família,Nome\nMelo,Iara Melo\nMelo,Ciro Vaz\nWeiss,Otto Weiss',
    ['Iara Melo / Ciro Vaz', 'Otto Weiss'],
  ],
  [
    "a family's surname beside first names",
    'Family surname,First name\nMelo,Iara\nMelo,Ciro\nWeiss,Otto',
    ['Iara Melo / Ciro Melo', 'Otto Weiss'],
  ],
  ['an invitation to a circle', 'Convite,Nome\nTios de Bauru,Nei\n,Ema\nDra. Paula,Paula', ['Nei / Ema', 'Paula']],
  [
    'couples filed by surname',
    'Name\n"Alden, Vic & Joy"\n"Boyd, Wren and Xan Cole"',
    ['Vic Alden / Joy Alden', 'Wren Boyd / Xan Cole'],
  ],
  [
    'a filed couple by its count',
    'Name,People\n"Alden, Vic & Joy",2\n"Uli, Bo & Cy",3\nOtto,1',
    ['Vic Alden / Joy Alden', 'Uli / Bo / Cy', 'Otto'],
  ],
  [
    'no guest from a table of extras',
    'Name,Seated at\nOtto Weiss,3\n\nAdd-on,Name,Qty\nParking,Day pass,2',
    ['Otto Weiss #3'],
  ],
  [
    'no guest from a table of coupons',
    'Nome,Mesa\nOtto Weiss,3\n\nCupom,Nome,Usos\nPROMO,Desconto,2',
    ['Otto Weiss #3'],
  ],
  [
    'a second table with a new column',
    'Nome,Mesa\nOtto Weiss,3\n\nSetor,Nome\nRH,Ana Weiss',
    ['Otto Weiss #3', 'Ana Weiss'],
  ],
  ['a loose word over listed guests', 'Nome,Vem com\nOtto,\nIara,\nUli,Otto', ['Otto / Uli', 'Iara']],
  [
    'members beside a guest',
    'Guest,Other party members\nOtto Weiss,Uli Weiss\nIara Melo,',
    ['Otto Weiss / Uli Weiss', 'Iara Melo'],
  ],
  ["an invitation's title", 'Título do convite,Nome\nNei e Ema,Nei\n,Ema\nPaula,Paula', ['Nei / Ema', 'Paula']],
  [
    'a name asked for at length',
    'Digite seu nome como no documento,Acompanhante\nOtto,Uli\nIara,',
    ['Otto / Uli', 'Iara'],
  ],
  ['two gender marks in a header', 'Nome,Nome do(a) parceiro(a)\nOtto,Uli', ['Otto / Uli']],
  [
    'a guest who is a name or a yes',
    'Invitee,Guest (name or yes/no)\nOtto,Uli\nIara,Yes\nCiro,No',
    ['Otto / Uli', 'Iara / ?', 'Ciro'],
  ],
  ['a total in other words', 'Name,People\nOtto,2\nEveryone,2', ['Otto / ?']],
  ['a number after a possessive', 'Ida Jo and her two kids', ['Ida Jo / ? child / ? child']],
  ['the rest of an invitation', 'Nome,Demais pessoas do convite\nOtto,Uli; Bo', ['Otto / Uli / Bo']],
  ['names under the only header that mentions them', 'Relação de nomes,Mesa\nAna Weiss,1', ['Ana Weiss #1']],
  [
    'short words for companions',
    'First,Last,SO First,SO Last,dep1_name\nOtto,Weiss,Uli,Ray,Bo',
    ['Otto Weiss / Uli Ray / Bo'],
  ],
  [
    'a voided payment from abroad',
    'Name,Intl code,Phone,Payment\nOtto,44,7400123456,Voided',
    ['Otto +447400123456 declined'],
  ],
  ['a group that holds codes', 'Nome,Grupo\nOtto,id-bb-Q9z1\nIara,\nUli,id-bb-Q9z1', ['Otto / Uli', 'Iara']],
  [
    'a bare number that counts the names',
    'Nome,Nº\nOtto e Uli,2\nCiro + fam,3\nIara,1',
    ['Otto / Uli', 'Ciro / ? / ?', 'Iara'],
  ],
  [
    "the lead guest's name on every row",
    'Responsável;Convidado\nOtto Weiss;Otto Weiss\nOtto Weiss;Uli Weiss\nIara Melo;Iara Melo',
    ['Otto Weiss / Uli Weiss', 'Iara Melo'],
  ],
  [
    'a lead guest who comes second, beside a code for each person',
    'Confirmation number,First name,Last name,Signed up by\nK1,Uli,Weiss,Otto Weiss\nK2,Otto,Weiss,Otto Weiss\nK3,Iara,Melo,Iara Melo',
    ['Otto Weiss / Uli Weiss', 'Iara Melo'],
  ],
  [
    "the lead guest's name beside companions only",
    'Nome;Responsável\nOtto Weiss;\nIara Melo;\nUli Weiss;Otto Weiss',
    ['Otto Weiss / Uli Weiss', 'Iara Melo'],
  ],
  ['the same header over staff', 'Nome;Responsável\nOtto Weiss;Carla\nIara Melo;Carla', ['Otto Weiss', 'Iara Melo']],
  ['half of a couple', 'Padrinho;Madrinha;Mesa\nOtto;Uli;1\n;Iara;2', ['Otto #1 / Uli', 'Iara #2']],
  [
    'a partner alone on a row, with a phone',
    'Nome;Cônjuge;Fone\nOtto;Uli;51999990000\n;Iara;51999990001',
    ['Otto +5551999990000 / Uli', 'Iara +5551999990001'],
  ],
  [
    'a companion alone on a row, with a phone',
    'Nome;Acompanhante;Fone\nOtto;Uli;51999990000\n;Iara;51999990001',
    ['Otto +5551999990000 / Uli / Iara'],
  ],
])('reads %s', async (_, list, parties) => {
  expect(outline(await read(list))).toEqual(parties);
});
