import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    "a number on each invitation's first row",
    'BR',
    `Nº;Convidado;Parentesco;Celular
    1;Amauri Teles;Tio;(62) 98877-1001
    ;Dalva Teles;Tia;
    ;Yuri Teles;Primo;
    2;Cleide Rios;Amiga;(62) 98877-1002
    3;Joel Matos;Colega;
    ;Rute Matos;Esposa;`,
    ['Amauri Teles +5562988771001 / Dalva Teles / Yuri Teles', 'Cleide Rios +5562988771002', 'Joel Matos / Rute Matos'],
  ],
  [
    "a number repeated on each invitation's rows",
    'BR',
    `Nº,Nome,Mesa
    1,Aldo Reis,3
    1,Bete Reis,3
    2,Caio Luz,3
    3,Dora Paz,4
    3,Enzo Paz,4`,
    ['Aldo Reis #3 / Bete Reis', 'Caio Luz #3', 'Dora Paz #4 / Enzo Paz'],
  ],
  [
    'a table written once',
    'BR',
    `Mesa;Nome
    1;Aldo Reis
    ;Bete Cruz
    ;Ciro Vaz
    2;Dora Paz
    ;Enzo Luz`,
    ['Aldo Reis #1', 'Bete Cruz #1', 'Ciro Vaz #1', 'Dora Paz #2', 'Enzo Luz #2'],
  ],
  [
    'a family name written once',
    'US',
    `Family Name,First Name,Age Group,Coming?
    Alden,Vic,Adult,Y
    ,Joy,Adult,Y
    ,Pip,Kid,N
    Boyd,Wren,Adult,?`,
    ['Vic Alden confirmed / Joy Alden / Pip Alden declined child', 'Wren Boyd'],
  ],
  [
    "a family's row above its members",
    'BR',
    `Nome;Telefone;Idade
    Família Reis;51988771001;
    Aldo Reis;;40
    Bete Reis;;38
    ;;
    Família Paz;51988771002;
    Dora Paz;;60`,
    ['Aldo Reis +5551988771001 / Bete Reis', 'Dora Paz +5551988771002'],
  ],
  [
    'spouses and children marked by type',
    'BR',
    `Nome;Tipo;Celular
    Aldo Reis;Titular;51988771001
    Bete Reis;Cônjuge;
    Caio Reis;Filho;
    Dora Paz;Titular;
    Enzo Paz;Acompanhante;`,
    ['Aldo Reis +5551988771001 / Bete Reis / Caio Reis', 'Dora Paz / Enzo Paz'],
  ],
  [
    'a side of the family named after the bride',
    'BR',
    `Oi Cris, segue a lista 😊

    *Família da Bia*
    Vó Lurdes
    Tio Beto, tia Sônia e Pedrinho
    Marcão c/ namorada

    *Amigos*
    Juju + 1
    Rafa e Lê (confirmados)
    Kátia (vai sozinha)`,
    ['Vó Lurdes', 'Tio Beto / tia Sônia / Pedrinho', 'Marcão / ?', 'Juju / ?', 'Rafa confirmed / Lê', 'Kátia'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
