import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a lead guest repeated beside each member',
    'BR',
    `Titular;Convidado;Idade
    Aldo Reis;Aldo Reis;41
    Aldo Reis;Bete Reis;39
    Aldo Reis;Caio Reis;5
    Dora Paz;Dora Paz;70`,
    ['Aldo Reis / Bete Reis / Caio Reis child', 'Dora Paz'],
  ],
  [
    'an employee repeated beside each of their guests',
    'BR',
    `Colaborador;Matrícula;Nome do convidado;Parentesco
    Aldo Reis;0012;Bete Reis;Esposa
    Aldo Reis;0012;Caio Reis;Filho
    Dora Paz;0044;;`,
    ['Aldo Reis / Bete Reis / Caio Reis', 'Dora Paz'],
  ],
  [
    '"Guest(s)" beside a name',
    'GB',
    `Name,Guest(s),Dietaries,Paid?
    Vic Alden,"Joy Lee, Pip Lee",None,Yes
    Wren Boyd,2 x TBC,,No
    Xan Cole,Mrs Cole,,
    Yu Dunn,+1,,`,
    ['Vic Alden / Joy Lee / Pip Lee', 'Wren Boyd / ? / ?', 'Xan Cole / Mrs Cole', 'Yu Dunn / ?'],
  ],
  [
    'a date who is a person',
    'US',
    `Name,Date (name or yes/no),Zip
    Vic Alden,Joy Lee,07102
    Wren Boyd,yes,
    Xan Cole,no,`,
    ['Vic Alden / Joy Lee', 'Wren Boyd / ?', 'Xan Cole'],
  ],
  [
    '"with whom" and "how many more"',
    'BR',
    `Nome;Vai com quem;Mais quantos?;Fone
    Aldo Reis;Bete Reis;1;
    Ciro Vaz;;2;
    Dora Paz;sozinha;0;`,
    ['Aldo Reis / Bete Reis', 'Ciro Vaz / ? / ?', 'Dora Paz'],
  ],
  [
    "everyone's names in one answer",
    'BR',
    `Você confirma sua presença no nosso casamento?;Digite seu nome e sobrenome;Quantas pessoas irão (contando com você)?;Escreva o nome de todos que irão;Telefone para contato
    Sim, confirmo!;Aldo Reis;3;Aldo Reis, Bete Reis e Caio;51988771001
    Não poderei ir;Dora Paz;0;;
    Sim, confirmo!;Enzo Luz;Somente eu;Enzo Luz;`,
    ['Aldo Reis +5551988771001 confirmed / Bete Reis / Caio', 'Dora Paz declined', 'Enzo Luz confirmed'],
  ],
  [
    'name parts in brackets',
    'US',
    `Submitted At,Name (First),Name (Last),Can you attend?,Number of additional guests,Guest Name (First),Guest Name (Last),Phone
    2027-01-01,Vic,Alden,I'll be there,1,Joy,Lee,2015551001
    2027-01-01,Wren,Boyd,Can't make it,0,,,`,
    ['Alden +12015551001 confirmed / Lee', 'Boyd declined'],
  ],
  [
    "a ticket's name beside its buyer",
    'GB',
    `Ticket No,Name on ticket,Bought by,Table no,Seat no,Mob
    001,Vic Alden,Vic Alden,1,1,07400121001
    002,Joy Lee,Vic Alden,1,2,
    003,Wren Boyd,Wren Boyd,2,1,`,
    ['Vic Alden +447400121001 #1', 'Joy Lee #1', 'Wren Boyd #2'],
  ],
  [
    'an age after each child',
    'BR',
    `Nome;Esposo(a);Filho 1;Idade;Filho 2;Idade;Cel
    Aldo Reis;Bete Reis;Caio;5;Duda;15;51988771001
    Enzo Luz;;;;;;`,
    ['Aldo Reis +5551988771001 / Bete Reis / Caio child / Duda teen', 'Enzo Luz'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
