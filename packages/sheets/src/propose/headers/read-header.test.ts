import { expect, test } from 'vitest';
import { readHeader } from './read-header';

test.each([
  ['name', ['NOME *', 'Convidado(a)', 'Full name (required)', 'Nombre y apellidos', 'Qual o seu nome?']],
  ['lastName', ['Sobrenome', 'last_name', 'Apellido paterno']],
  ['phone', ['WhatsApp', 'Tel. (com DDD)', 'Phone 1 - Value', 'Móvil', 'Telefone para confirmação de presença']],
  ['companions', ['Acompanhante 2', '+1', 'Partner First Name', 'Cônjuge']],
  ['companionCount', ['Nº de acompanhantes', 'How many additional guests?']],
  ['partySize', ['Qtd', 'Boletos', 'Party size', 'Quantas pessoas (incluindo você)?']],
  ['household', ['Order ID', 'Nº pedido', 'Código da família']],
  ['field', ['Nome da empresa', 'Event name', 'Convite enviado?', 'Telefone do acompanhante', 'Check-in']],
])('headers that suggest %s', (kind, headers) => {
  expect(headers.map((header) => readHeader(header).kind)).toEqual(headers.map(() => kind));
});
