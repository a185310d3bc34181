import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'answers that a planner noted, most of them still open',
    'BR',
    `Nome;Confirmação
    Al Aaron;Não atendeu
    Bo Baker;Vai confirmar
    Cy Cole;Não visualizou
    Di Dunn;Ficou de confirmar
    Ed Eng;Não virá
    Flo Fay;Virá
    Gus Gale;Não respondeu
    Hal Hart;Sem contato
    Ida Ito;Confirmou por telefone
    Jo Jay;Não conseguimos contato
    Ken Koh;Viajando, não vem
    Lu Lamb;Vai ver`,
    [
      'Al Aaron',
      'Bo Baker',
      'Cy Cole',
      'Di Dunn',
      'Ed Eng declined',
      'Flo Fay confirmed',
      'Gus Gale',
      'Hal Hart',
      'Ida Ito confirmed',
      'Jo Jay',
      'Ken Koh declined',
      'Lu Lamb',
    ],
  ],
  [
    'a confirmed absence',
    'BR',
    `Nome;Situação;Qtd Acompanhantes;Nomes dos Acompanhantes
    Aldo Reis;✅ Confirmado;2;Bete / Caio
    Dora Paz;❌ Recusado;0;
    Enzo Luz;⏳ Pendente;2;Flor
    Gil Mota;Presença confirmada;;
    Hugo Sá;Ausência confirmada;;
    Ivo Leal;Não confirmado;;`,
    [
      'Aldo Reis confirmed / Bete / Caio',
      'Dora Paz declined',
      'Enzo Luz / Flor / ?',
      'Gil Mota confirmed',
      'Hugo Sá declined',
      'Ivo Leal',
    ],
  ],
  [
    'open answers, and a count inside a yes',
    'US',
    `Name,RSVP
    Al Aaron,Will attend
    Bo Baker,Will not attend
    Cy Cole,No Response
    Di Dunn,Regrets only
    Ed Eng,Yes - 2 people
    Flo Fay,Not yet responded
    Gus Gale,Unable to attend
    Hal Hart,Did not respond
    Ida Ito,Probably not
    Jo Jay,No reply yet
    Ken Koh,Haven't heard back
    Lu Lamb,No longer attending`,
    [
      'Al Aaron confirmed',
      'Bo Baker declined',
      'Cy Cole',
      'Di Dunn declined',
      'Ed Eng confirmed / ?',
      'Flo Fay',
      'Gus Gale declined',
      'Hal Hart',
      'Ida Ito',
      'Jo Jay',
      'Ken Koh',
      'Lu Lamb declined',
    ],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
