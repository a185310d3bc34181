import { expect, test } from 'vitest';
import { EVENT_START } from '../testing';
import { masks } from './masks';
import { isSensitiveField, isSensitiveValue } from './sensitive';

const list = (text: string) => text.split(/\s*\|\s*/);

test('labels that name an identity number, an e-mail, an address or a birth date', () => {
  const sensitive = list(`CPF | C.P.F. | cpf_titular | RG/CNH | Nº do documento | Passport no. | E-mail | E-MAILS
    | workEmail | Endereço | Mailing address | CEP | Dirección | Data de nasc. | DOB | Date of birth | Driver's license`);
  const plain = list('Empresa | Cargo | Recepção | Docente | Dieta | Cidade | Idade | Ticket ID | Organização');
  expect([...sensitive, ...plain].filter((label) => isSensitiveField(label))).toEqual(sensitive);
});

test('values with the shape of one', () => {
  const sensitive = list(`529.982.247-25 | 52998224725 | RG 12.345.678-X | 11.222.333/0001-81 | 078-05-1120
    | joão@example.com.br | Rua das Flores, 12 | Av. Ipiranga 6681 | 90619-900 | 12 Elm Street | 09/03/1984 | 2019-11-02`);
  const plain = list(`Acme S.A. | 52998224726 | @lia.reis | 08/03/2030 | 2029-12-20 | R$ 1.200,00 | 99999-0000
    | Sem glúten | Ônibus 2 | 00412877`);
  expect([...sensitive, ...plain].filter((value) => isSensitiveValue(value, EVENT_START))).toEqual(sensitive);
  expect(isSensitiveField('Extra', ['529.982.247-25', 'não tem', '?'], EVENT_START)).toBe(true);
  expect(isSensitiveField('Extra', ['529.982.247-25', 'vegan', 'kosher', 'halal'], EVENT_START)).toBe(false);
});

test('a mask hides phones and e-mails in a text, and nothing else', () => {
  expect(masks.text('Filha: (51) 9 9876-5432, lia@example.com.\n+5511912340000')).toBe('Filha: …5432, …@….\n…0000');
  const harmless = 'Chega 2030-03-09 19:30, voo 3021, pagou R$ 1.200,00 em 01.02.2030';
  expect(masks.text(harmless)).toBe(harmless);
  expect(list('00412877 | 51998765432 | 3333-4444 | a@example.com').map(masks.value)).toEqual([
    '00412877',
    '…5432',
    '…4444',
    undefined,
  ]);
  expect(masks.name('lia.reis@example.com')).toBe('lia.reis@…');
});
