import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a shared family whose rows count their own seats',
    'BR',
    `Nome;Família;Qtd
    Aldo Reis;Marina;2
    Bete Cruz;Marina;1
    Ciro Vaz;Marina;3
    Dora Paz;Felipe;2
    Enzo Luz;Felipe;1`,
    ['Aldo Reis / ?', 'Bete Cruz', 'Ciro Vaz / ? / ?', 'Dora Paz / ?', 'Enzo Luz'],
  ],
  [
    'a confirmation code, which is no count',
    'US',
    `Confirmation Code,Event Title,Billing Name,Registrant First Name,Registrant Last Name,Registrant Phone,Table Name,Package Name
    X1,Gala,Vic Alden,Vic,Alden,2015551001,Oak,Duo
    X1,Gala,Vic Alden,Joy,Lee,,Oak,Duo
    X2,Gala,Gus Gale,Wren,Boyd,,Elm,Solo`,
    ['Vic Alden +12015551001 #Oak / Joy Lee', 'Wren Boyd #Elm'],
  ],
  [
    'tables and their capacity beside the list',
    'US',
    `Name,Seats,,Table,Capacity
    Vic Alden,2,,1,10
    Wren Boyd,1,,2,8
    Xan Cole,1,,3,8
    Yu Dunn,1,,,
    Zed Eng,1,,,`,
    ['Vic Alden / ?', 'Wren Boyd', 'Xan Cole', 'Yu Dunn', 'Zed Eng'],
  ],
  [
    'a total of guest and companions',
    'BR',
    `Nome;Total (convidado + acompanhantes);Acompanhantes
    Aldo Reis;3;Bete
    Ciro Vaz;1;`,
    ['Aldo Reis / Bete / ?', 'Ciro Vaz'],
  ],
  [
    'invitations for a couple or for one',
    'BR',
    `Nome;Tipo de convite;Fone
    Aldo Reis;Casal;51988771001
    Bete Cruz;Individual;
    Ciro Vaz;Casal;`,
    ['Aldo Reis +5551988771001 / ?', 'Bete Cruz', 'Ciro Vaz / ?'],
  ],
  [
    'two lists side by side under their titles',
    'BR',
    `Lista de Convidados - Noiva;;;Lista de Convidados - Noivo;
    Nome;Qtd;;Nome;Qtd
    Aldo Reis;2;;Ciro Vaz;1
    Bete Cruz;1;;Dora Paz;3
    Total;3;;Enzo Luz;1
    ;;;Total;5`,
    ['Aldo Reis / ?', 'Bete Cruz', 'Ciro Vaz', 'Dora Paz / ? / ?', 'Enzo Luz'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
