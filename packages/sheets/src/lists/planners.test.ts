import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'area codes apart, beside a tax id',
    'BR',
    `
    sep=;
    Nº;CONVIDADO(A);CPF;DDD;FONE;Nº ACOMP.;MESA Nº
    1;Iara Melo;11144477735;85;98888-0001;1;01
    2;Davi Luz;52998224725;055;9888-0002;-;2
    ;TOTAL;;;;1;`,
    ['Iara Melo +5585988880001 #1 / ?', 'Davi Luz +5555998880002 #2'],
  ],
  [
    'tables as headings',
    'BR',
    `
    Nome;Telefone
    MESA 1;
    Iara Melo;85988880001
    Ciro Melo;
    ;
    Mesa 02 - Amigos;
    Davi Luz;
    Mesa dos Noivos;
    Nair Pontes;`,
    ['Iara Melo +5585988880001 #1', 'Ciro Melo #1', 'Davi Luz #2', 'Nair Pontes #Mesa dos Noivos'],
  ],
  [
    'a family written once, with its count',
    'BR',
    `
    Família,Nome,Total,Contato
    Melo,Iara,3,85 98888-0001
    ,Ciro,,
    ,Nina,,
    Luz,Davi,2,85 98888-0002`,
    ['Iara +5585988880001 / Ciro / Nina', 'Davi +5585988880002 / ?'],
  ],
  [
    'a family column that holds sides',
    'BR',
    `
    Nome,Família,Confirmou?
    Iara Melo,Noiva,ok
    Ciro Paz,Noiva,
    Davi Luz,Noivo,não vai`,
    ['Iara Melo confirmed', 'Ciro Paz', 'Davi Luz declined'],
  ],
  [
    'a group column that holds households',
    'US',
    `
    Group,Guest,Age
    1,Nora Quill,Adult
    1,Pip Quill,Child
    2,Wes Hart,Adult`,
    ['Nora Quill / Pip Quill child', 'Wes Hart'],
  ],
  [
    'companions on rows of their own',
    'BR',
    `
    Nome;Tipo;Mesa
    Iara Melo;Titular;3
    Ciro Melo;Acompanhante;
    Davi Luz;Titular;4`,
    ['Iara Melo #3 / Ciro Melo', 'Davi Luz #4'],
  ],
  [
    'companions who name their guest',
    'US',
    `
    Name,Guest of,Table
    Abe Stone,Nora Quill,2
    Nora Quill,,2
    Wes Hart,,5`,
    ['Nora Quill #2 / Abe Stone', 'Wes Hart #5'],
  ],
  [
    'a "guest of" column that holds the hosts',
    'US',
    `
    Name,Guest of,Additional Guests
    Nora Quill,Bride,1
    Wes Hart,Groom,0
    Abe Stone,Bride,`,
    ['Nora Quill / ?', 'Wes Hart', 'Abe Stone'],
  ],
  [
    'couples written formally',
    'US',
    `
    Invitee(s),# Invited,Address
    Mr. and Mrs. Abe Stone,2,1 Elm
    Nora Quill & Guest,2,2 Oak
    The Hart Family,4,3 Ash
    "Lou Vance, Jr.",1,4 Fir
    Ed & Flo Marsh and kids,4,5 Yew`,
    [
      'Mr. Abe Stone / Mrs. Stone',
      'Nora Quill / ?',
      'The Hart Family / ? / ? / ?',
      'Lou Vance, Jr.',
      'Ed Marsh / Flo Marsh / ? child / ? child',
    ],
  ],
  [
    'names filed by surname',
    'US',
    `
    Name,Table
    "Quill, Nora",1
    "Van Dyke, Mary Ann",2
    "Hart, Wes & Flo",2`,
    ['Quill, Nora #1', 'Van Dyke, Mary Ann #2', 'Wes Hart #2 / Flo Hart'],
  ],
  [
    'numbered guests',
    'US',
    `
    Household,Guest 1,Guest 2,Guest 3,Cell
    Quills,Nora Quill,Abe Quill,Pip Quill,2015550141
    Hart,Wes Hart,,,`,
    ['Nora Quill +12015550141 / Abe Quill / Pip Quill', 'Wes Hart'],
  ],
  [
    'a spouse and children by name',
    'BR',
    `
    Colaborador;Setor;Cônjuge;Filhos;Ramal
    Iara Melo;RH;Ciro Melo;Nina (5 anos), Téo (14 anos);2201
    Davi Luz;TI;não;-;2202`,
    ['Iara Melo / Ciro Melo / Nina child / Téo teen', 'Davi Luz'],
  ],
  [
    'an invitation with all its names in one cell',
    'BR',
    `
    Convite;Convidados;Senhas
    Família Melo;Iara, Ciro e Nina;3
    Davi e namorada;Davi Luz;2`,
    ['Iara / Ciro / Nina', 'Davi Luz / ?'],
  ],
  [
    'only families and counts',
    'MX',
    `
    Familia,Adultos,Niños,Teléfono
    Familia Ortega Ruiz,2,2,5512345678
    Sres. Peña,2,,
    Total,4,2,`,
    ['Familia Ortega Ruiz +525512345678 / ? / ? child / ? child', 'Sres. Peña / ?'],
  ],
  [
    'two lists side by side',
    'BR',
    `
    Convidados da Noiva;Qtd;;Convidados do Noivo;Qtd
    Iara Melo;2;;Davi Luz;1
    Nair Pontes;1;;;
    Total;3;;Total;1`,
    ['Iara Melo / ?', 'Nair Pontes', 'Davi Luz'],
  ],
  [
    'a column for each circle',
    'BR',
    `
    Família,Amigos,Trabalho
    Iara Melo,Davi Luz,Otto Weiss
    Nair Pontes,,`,
    ['Iara Melo', 'Nair Pontes', 'Davi Luz', 'Otto Weiss'],
  ],
  [
    'a summary beside the list',
    'BR',
    `
    Nome,Confirmado,,Resumo,
    Iara Melo,Sim,,Total de convidados,3
    Davi Luz,Não,,Confirmados,1
    Otto Weiss,,,,`,
    ['Iara Melo confirmed', 'Davi Luz declined', 'Otto Weiss'],
  ],
  [
    'a template with its instructions and tallies',
    'US',
    `
    Our Wedding Guest Tracker,,,
    Invited,5,Attending,2
    Fill in one row per invitation.,,,
    GUEST NAME *,PARTY SIZE,INVITE SENT?,RSVP (optional)
    Enter the full name,Number,Y/N,Y/N
    Nora Quill,2,Y,Y
    Wes Hart,3,Y,
    ,,,
    Note: kids under 3 are free,,,`,
    ['Nora Quill confirmed / ?', 'Wes Hart / ? / ?'],
  ],
  [
    'a second table of guests in another order, then suppliers',
    'BR',
    `
    Nome,Celular,Mesa
    Iara Melo,85988880001,1

    Lista do noivo
    Mesa,Convidado,WhatsApp
    2,Davi Luz,85988880002

    Fornecedores
    Serviço,Responsável,Telefone
    Buffet,Otto Weiss,85988880003`,
    ['Iara Melo +5585988880001 #1', 'Davi Luz +5585988880002 #2'],
  ],
  [
    'headers in words of their own',
    'BR',
    `
    Fulano;Ligar para;Cor
    Iara Melo;85988880001;azul
    Davi Luz;85988880002;verde`,
    ['Iara Melo +5585988880001', 'Davi Luz +5585988880002'],
  ],
  [
    'no header, with the phone first',
    'BR',
    `
    85988880001;Iara Melo;Família da noiva;Mesa 4;Confirmado
    85988880002;Davi Luz;Amigos;Mesa 5;Pendente`,
    ['Iara Melo +5585988880001 #4 confirmed', 'Davi Luz +5585988880002 #5'],
  ],
  [
    'a list from Portugal',
    'PT',
    `
    Nome;Apelido;Telemóvel;N.º de pessoas
    Inês;Carvalho;912 345 678;2
    Nuno;Sá;;1`,
    ['Inês Carvalho +351912345678 / ?', 'Nuno Sá'],
  ],
  [
    'marks under adult and child',
    'BR',
    `
    Nome,Adulto,Criança,Vai,Não vai
    Iara Melo,x,,x,
    Nina Melo,,x,,x`,
    ['Iara Melo confirmed', 'Nina Melo declined child'],
  ],
  [
    'a count that leaves the guest out',
    'BR',
    `
    Nome,Qtde,Acompanhantes
    Iara Melo,2,Ciro / Nina
    Davi Luz,0,`,
    ['Iara Melo / Ciro / Nina', 'Davi Luz'],
  ],
  [
    'a chat with a greeting, headings and ticks',
    'BR',
    `
    Oi, segue a lista!

    *Família da noiva*
    - Iara Melo e Ciro ✅
    - Vó Nair
    - Tia Cida, Beto e as crianças

    *Amigos*
    - Davi Luz (+1) ❌
    - Otto Weiss - 3 pessoas - (85) 98888-0003

    Depois mando o resto`,
    [
      'Iara Melo confirmed / Ciro',
      'Vó Nair',
      'Tia Cida / Beto / ? child / ? child',
      'Davi Luz declined / ?',
      'Otto Weiss +5585988880003 / ? / ?',
    ],
  ],
  [
    'messages copied with their stamps',
    'BR',
    `
    [01/02/2027, 10:00:01] Lia: Iara Melo + 2 filhos
    [01/02/2027, 10:00:09] Lia: Davi Luz com a esposa
    [10:01, 01/02/2027] Rui: Otto Weiss: 85 98888-0003`,
    ['Iara Melo / ? / ?', 'Davi Luz / ?', 'Otto Weiss +5585988880003'],
  ],
  [
    'a note in English',
    'US',
    `
    Guest list
    1) Nora Quill plus one
    2) Wes Hart and his wife
    3) Abe Stone (party of 3)
    4) Will Young, 201-555-0141
    5) Lou Vance x2`,
    ['Nora Quill / ?', 'Wes Hart / ?', 'Abe Stone / ? / ?', 'Will Young +12015550141', 'Lou Vance / ?'],
  ],
  [
    'a note in Spanish',
    'MX',
    `
    Invitados de la novia:
    • Ximena Ruiz y esposo
    • Fam. Peña López (4)
    • Iker y Aitana Sol
    Total: 8`,
    ['Ximena Ruiz / ?', 'Fam. Peña López / ? / ? / ?', 'Iker Sol / Aitana Sol'],
  ],
  [
    'bare names, some of which are also words',
    'BR',
    `
    Campos Neto
    Nina
    Maria de Souza e Silva
    JOÃO PEDRO
    Mãe do noivo
    Ana-Clara D'Ávila`,
    ['Campos Neto', 'Nina', 'Maria de Souza e Silva', 'JOÃO PEDRO', 'Mãe do noivo', "Ana-Clara D'Ávila"],
  ],
  [
    'families as headings',
    'BR',
    `
    Família Melo:
    Iara
    Ciro

    Família Luz:
    Davi

    Otto Weiss`,
    ['Iara / Ciro', 'Davi', 'Otto Weiss'],
  ],
  ['names on one line', 'BR', 'Iara Melo, Davi Luz, Otto Weiss +1', ['Iara Melo', 'Davi Luz', 'Otto Weiss / ?']],
  [
    'cells pasted from a spreadsheet',
    'BR',
    'Iara\tMelo\t85 98888-0001\nDavi\tLuz\t\n',
    ['Iara Melo +5585988880001', 'Davi Luz'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
