import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a tally of tables under the list',
    'US',
    `Name,People,Table
    Nell Moss,2,1
    Otis Pike,1,2
    ,,
    Table,Seats used,Free
    1,2,8
    2,1,9`,
    ['Nell Moss #1 / ?', 'Otis Pike #2'],
  ],
  [
    'seats sold and remaining',
    'US',
    `Annual Benefit Dinner,,
    Please do not edit the header row,,
    Name,Seats,Table
    Hank Gale,2,1
    Kara Jett,1,1
    ,,
    Seats sold,3,
    Seats remaining,197,`,
    ['Hank Gale #1 / ?', 'Kara Jett #1'],
  ],
  [
    'an id that repeats further down, beside a blank one',
    'US',
    `Household #,Given Name,Surname,Cellphone,Reception RSVP
    12,Alma,Birk,201 555 1001,Joyfully accepts
    13,Cora,Dent,,Regretfully declines
    12,Bert,Birk,,Joyfully accepts
    ,Drew,Epps,,`,
    ['Alma Birk +12015551001 confirmed / Bert Birk', 'Cora Dent declined', 'Drew Epps'],
  ],
  [
    'a heading in capitals after another heading',
    'US',
    `Invitee;People;Tel
    BRIDE'S RELATIVES;;
    Alma & Bert Birk;2;2015551001
    COLLEGE CREW;;
    Cora Dent + 1;2;
    Drew Epps;1;
    GRAND TOTAL;5;`,
    ['Alma Birk +12015551001 / Bert Birk', 'Cora Dent / ?', 'Drew Epps'],
  ],
  [
    'vendors and their cost under the list',
    'US',
    `Guests invited:,5
    Guests confirmed:,2
    ,
    Guest,Tickets
    Alma Birk,2
    Cora Dent & family,3
    ,
    Vendor,Cost
    Band,2000`,
    ['Alma Birk / ?', 'Cora Dent / ? / ?'],
  ],
  [
    'families and circles under one header',
    'BR',
    `Família / Grupo;Nome;Telefone
    Família Sobral;Wagner;92988771001
    Família Sobral;Kátia;
    Amigos;Lineu;
    Amigos;Marlene;
    Trabalho;Odair;
    Família Bispo;Adão;
    Família Bispo;Eva;`,
    ['Wagner +5592988771001 / Kátia', 'Lineu', 'Marlene', 'Odair', 'Adão / Eva'],
  ],
  [
    'an invitation with an answer but no names',
    'MX',
    `Invitación a nombre de;Personas;Nombres;Teléfono celular;Confirmados
    Familia Yáñez;3;Rosa Yáñez, Paco Yáñez y Lupe;5512341001;3
    Sr. Hugo Zárate;2;;;0`,
    ['Rosa Yáñez +525512341001 confirmed / Paco Yáñez / Lupe', 'Sr. Hugo Zárate declined / ?'],
  ],
  [
    'rows that say whether they are a companion',
    'BR',
    `Nome;É acompanhante?;Telefone
    Edson Kroth;Não;55999881001
    Marli Kroth;Sim;
    Íria Lenz;Não;`,
    ['Edson Kroth +5555999881001 / Marli Kroth', 'Íria Lenz'],
  ],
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
  [
    'names that hold words of headings and totals',
    'BR',
    `Nome;Mesa
    Pais da noiva;1
    Festa Silva;1
    Domingos Mesa;2
    Graça Total;2
    Salvador Lista;3
    Ex-chefe Paulo;3
    Campos Neto;3`,
    [
      'Pais da noiva #1',
      'Festa Silva #1',
      'Domingos Mesa #2',
      'Graça Total #2',
      'Salvador Lista #3',
      'Ex-chefe Paulo #3',
      'Campos Neto #3',
    ],
  ],
  [
    "a guest's guest and a spare seat",
    'GB',
    `Hospice Winter Ball 2027
    ;
    Name;Company;Meal
    Table 1 - Barclays (10)
    Imogen Hart;Barclays;Beef
    Guest of Imogen Hart;Barclays;Fish
    Table Two
    Rupert Lane;;Veg
    Spare seat;;`,
    ['Imogen Hart #1 / Guest of Imogen Hart', 'Rupert Lane #Table Two'],
  ],
  [
    'honours after a comma',
    'GB',
    `Table No.,Table Host,Guest Name,Organisation,Dietary Requirements,Mobile
    1,Sir Alan Whitby,Sir Alan Whitby,Whitby & Co,None,07400 121001
    1,Sir Alan Whitby,Lady Fiona Whitby,Whitby & Co,Vegan,
    2,Priya Nair,Col. Hugh Marsh OBE,,,7400121003
    2,Priya Nair,"Gwen Ashby, MBE",Ashby LLP,,`,
    [
      'Sir Alan Whitby +447400121001 #1',
      'Lady Fiona Whitby #1',
      'Col. Hugh Marsh OBE +447400121003 #2',
      'Gwen Ashby, MBE #2',
    ],
  ],
  [
    'a row that explains the columns',
    'US',
    `"Enter one guest per row. Fields marked * are required."
    First Name*;Last Name*;Group ID (optional);Phone (optional);Plus Ones (optional)
    Guest's first name;Guest's last name;Same ID for people invited together;Include country code;Number of extra seats
    Hal;Ruiz;7;+1 201 555 1001;
    Eve;Ruiz;7;;
    Kit;Snow;;;2`,
    ['Hal Ruiz +12015551001 / Eve Ruiz', 'Kit Snow / ? / ?'],
  ],
  [
    'list numbers with nobody beside them',
    'BR',
    `1 - Valdir e Cleusa - 44 98877-1001
    2 - Josi (44) 98877-1002 + 1
    3 - Tio Nenê, esposa e 3 filhos
    4 - Bruninho e a namorada
    5 - Família do Jair (5 pessoas)
    6 -
    7 -`,
    [
      'Valdir +5544988771001 / Cleusa',
      'Josi +5544988771002 / ?',
      'Tio Nenê / ? / ? / ? / ?',
      'Bruninho / ?',
      'Família do Jair / ? / ? / ? / ?',
    ],
  ],
  [
    'an A list, a B list and a head count',
    'US',
    `Name,Guests,RSVP
    A LIST,,
    Vic Alden,2,Yes
    Wren Boyd,1,No
    B LIST,,
    Xan Cole,1,
    Head count,4,`,
    ['Vic Alden confirmed / ?', 'Wren Boyd declined', 'Xan Cole'],
  ],
  [
    'phones on lines of their own',
    'BR',
    `Aldo Reis
    (51) 98877-1001
    Bete Cruz
    51 98877-1002
    Ciro Vaz`,
    ['Aldo Reis +5551988771001', 'Bete Cruz +5551988771002', 'Ciro Vaz'],
  ],
  [
    "a gala's headings",
    'US',
    `Name,Email,Seats
    Board of Directors,,
    Vic Alden,v@x.com,2
    Honorees,,
    Wren Boyd,w@x.com,1
    Gold Sponsors,,
    Xan Cole,x@x.com,1
    Host Committee,,
    Yu Dunn,y@x.com,1`,
    ['Vic Alden / ?', 'Wren Boyd', 'Xan Cole', 'Yu Dunn'],
  ],
  [
    "the reception's answer before the ceremony's",
    'US',
    `Household,Name,Attending Ceremony?,Attending Reception?,Attending Brunch?
    Yates,Corinne Yates,No,Yes,No
    ,Doug Yates,Yes,Yes,No
    Zhou,Wen Zhou,No,No,No`,
    ['Corinne Yates confirmed / Doug Yates', 'Wen Zhou declined'],
  ],
  [
    'answers as headings',
    'BR',
    `Confirmados:
    Edson Kroth +1
    Íria Lenz

    Não vão:
    Jair Motta

    Faltam confirmar:
    Kelly Nunes`,
    ['Edson Kroth confirmed / ?', 'Íria Lenz confirmed', 'Jair Motta declined', 'Kelly Nunes'],
  ],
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
  [
    'a table and its people on one line',
    'BR',
    `Mesa 1: Aldo Reis, Bete Reis, Ciro Vaz
    Mesa 2: Dora Paz e Enzo Luz`,
    ['Aldo Reis #1 / Bete Reis / Ciro Vaz', 'Dora Paz #2 / Enzo Luz'],
  ],
  [
    'recipients copied from an e-mail',
    'US',
    `Vic Alden <vic@x.com>; Wren Boyd <w@x.com>; Xan Cole <x@x.com>`,
    ['Vic Alden', 'Wren Boyd', 'Xan Cole'],
  ],
  [
    'a wife and a son marked under the guest',
    'BR',
    `Nome,Telefone,Mesa
    Aldo Reis,51988771001,1
      Bete Reis (esposa),,1
      Caio Reis (filho),,1
    Dora Paz,51988771002,2
    Acompanhante,,2`,
    ['Aldo Reis +5551988771001 #1 / Bete Reis / Caio Reis', 'Dora Paz +5551988771002 #2 / ?'],
  ],
  [
    'a legend under the list',
    'US',
    `Name,Phone
    Vic Alden,2015551001
    Wren Boyd,2015551002
    ,
    Still need addresses for:,
    Xan Cole,
    ,
    * = needs hotel,
    Updated 3/2 by Mom,`,
    ['Vic Alden +12015551001', 'Wren Boyd +12015551002', 'Xan Cole'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
