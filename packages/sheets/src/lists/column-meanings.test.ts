import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    '"Partner attending" without an answer of the guest\'s own',
    'GB',
    `Table,Title,Forename,Surname,Post-nominals,Partner attending,Partner name,Mobile
    1,Sir,Nigel,Orme,KBE,Yes,Lady Orme,07400121001
    2,Ms,Polly,Rudd,,No,,
    2,Mr,Sam,Toll,,Yes,,`,
    ['Nigel Orme +447400121001 #1 / Lady Orme', 'Polly Rudd #2', 'Sam Toll #2 / ?'],
  ],
  [
    '"Will anyone be joining you?"',
    'US',
    `Submission Date,Your full name (required),Are you planning to come?,Will anyone be joining you?,Their full name,Cell number
    1/1,Nell Moss,Yes,Yes,Owen Moss,2015551001
    1/1,Otis Pike,No,No,,
    1/1,Ruth Sims,Yes,Yes,,`,
    ['Nell Moss +12015551001 confirmed / Owen Moss', 'Otis Pike declined', 'Ruth Sims confirmed / ?'],
  ],
  [
    '"Bringing a date?"',
    'US',
    `Name,Bringing a date?,Date's name,Zip code
    Alma Birk,Yes,Bert Birk,07102
    Cora Dent,Yes,,
    Drew Epps,No,,`,
    ['Alma Birk / Bert Birk', 'Cora Dent / ?', 'Drew Epps'],
  ],
  [
    '"Você estará presente?", which is no gift',
    'BR',
    `Data/hora,Seu nome completo:,Você estará presente?,Quantos acompanhantes?,Informe o nome dos acompanhantes,Número de celular (com DDD),Alguma alergia?
    1/1,Genaro Pisani,Estarei presente,2,Lúcia Pisani,19992331001,não
    1/1,Hilda Quadros,Não estarei presente,0,-,19992331002,`,
    ['Genaro Pisani +5519992331001 confirmed / Lúcia Pisani / ?', 'Hilda Quadros +5519992331002 declined'],
  ],
  [
    '"Guest allowed?"',
    'US',
    `Invitee,Guest Allowed?,Guest Name,Postal Code
    Hank Gale,Y,Iris Gale,07102
    Kara Jett,Y,,
    Mo Lund,N,,`,
    ['Hank Gale / Iris Gale', 'Kara Jett / ?', 'Mo Lund'],
  ],
  [
    'over and under twelve',
    'BR',
    `Nome;Maiores de 12;Menores de 12;Contato
    Genaro e Lúcia;2;1;19992331001
    Hilda Quadros;1;0;
    Família Ranieri;3;2;`,
    ['Genaro +5519992331001 / Lúcia / ? child', 'Hilda Quadros', 'Família Ranieri / ? / ? / ? child / ? child'],
  ],
  [
    '"Vai trazer alguém?"',
    'BR',
    `Carimbo de data/hora;Como você se chama?;Podemos contar com a sua presença?;Vai trazer alguém?;Nome de quem vem com você;WhatsApp para avisos
    1/1;Anselmo Braga;Com certeza!;Sim;Dinah Braga;34991221001
    1/1;Brígida Couto;Dessa vez não;Não;;
    1/1;Cassiano Leme;Sim;Sim;;`,
    ['Anselmo Braga +5534991221001 confirmed / Dinah Braga', 'Brígida Couto declined', 'Cassiano Leme confirmed / ?'],
  ],
  [
    'a purchase id',
    'US',
    `Purchase ID,Event,Purchaser First,Purchaser Last,Ticket Holder First,Ticket Holder Last,Phone,Status
    55,Gala,Alma,Birk,Alma,Birk,2015551001,Paid
    55,Gala,Alma,Birk,Bert,Birk,,Paid
    56,Gala,Gus,Hart,Cora,Dent,,Canceled`,
    ['Alma Birk +12015551001 confirmed / Bert Birk', 'Cora Dent declined'],
  ],
  [
    '"Others in party"',
    'GB',
    `Name,Party size,Others in party,Contact number
    Alun Pryce,3,Siân Pryce; Huw Pryce,+44 7400 121001
    Beth Rao,1,,`,
    ['Alun Pryce +447400121001 / Siân Pryce / Huw Pryce', 'Beth Rao'],
  ],
  [
    'single and widowed, which name no spouse',
    'BR',
    `Nome;Esposa/Marido;Nº filhos;Vem?
    Anselmo Braga;Dinah;1;vem
    Cassiano Leme;solteiro;0;não vem
    Brígida Couto;viúva;;`,
    ['Anselmo Braga confirmed / Dinah / ? child', 'Cassiano Leme declined', 'Brígida Couto'],
  ],
  [
    '"Party" over sizes',
    'US',
    `Name,Party,Phone
    Ned Ames,2,2015551001
    Ola Best,2,
    Quin Cho,4,`,
    ['Ned Ames +12015551001 / ?', 'Ola Best / ?', 'Quin Cho / ? / ? / ?'],
  ],
  [
    'primary and secondary names, one of which is also a greeting',
    'US',
    `Primary First Name,Primary Last Name,Secondary First Name,Secondary Last Name,Phone
    Ned,Ames,Pia,Ames,2015551001
    Ola,Best,,,`,
    ['Ned Ames +12015551001 / Pia Ames', 'Ola Best'],
  ],
  [
    "a host's name parts before the guest's",
    'US',
    `Host First Name,Host Last Name,Guest First Name,Guest Last Name,Table
    Ann,Frey,Ned,Ames,1
    Ann,Frey,Ola,Best,1
    Bob,Hay,Quin,Cho,2
    Bob,Hay,Rae,Dow,2`,
    ['Ned Ames #1', 'Ola Best #1', 'Quin Cho #2', 'Rae Dow #2'],
  ],
  [
    '"Who is going?" over names',
    'BR',
    `Quem vai?;Quantas pessoas além de você?;Seu celular;Vai de van?;Você vai?
    Sérgio Uchôa;1;85988771001;Não;Vou!
    Telma Viegas;Nenhuma;;Sim;Não vou conseguir`,
    ['Sérgio Uchôa +5585988771001 confirmed / ?', 'Telma Viegas declined'],
  ],
  [
    '"No plus one"',
    'US',
    `Name,Plus One,Phone
    Ned Ames,Yes - Pia Ames,2015551001
    Ola Best,No plus one,
    Quin Cho,Yes (TBD),
    Rae Dow,maybe,
    Sy Eck,1,
    Ty Fox,Guest,`,
    ['Ned Ames +12015551001 / Pia Ames', 'Ola Best', 'Quin Cho / ?', 'Rae Dow', 'Sy Eck / ?', 'Ty Fox / ?'],
  ],
  [
    'seating requests, which are no table',
    'GB',
    `Surname,First name,Title,Partner's name,No. tickets,Amount paid,Telephone,Seating requests
    Yates,Corinne,Mrs,Doug Yates,2,£150,07400 121001,Near the Zhous
    Zhou,Wen,Dr,,1,£75,,`,
    ['Corinne Yates +447400121001 / Doug Yates', 'Wen Zhou'],
  ],
  [
    '"Party of"',
    'US',
    `Guest name,Guest name 2,Party of,Phone
    Corinne Yates,Doug Yates,2,2015551001
    Wen Zhou,,3,`,
    ['Corinne Yates +12015551001 / Doug Yates', 'Wen Zhou / ? / ?'],
  ],
  [
    '"Y/N" after a header, and British titles',
    'GB',
    `Name,Accompanied by,Attending Y/N,Tel
    Lord & Lady Ashcombe,,Y,
    Sir Giles and Lady Harcourt,,N,
    Cllr Wen Zhou,Consort,Y,07400121003
    Mr J. Smith & Ms K. Jones,,,`,
    [
      'Lord Ashcombe confirmed / Lady Ashcombe',
      'Sir Giles declined / Lady Harcourt',
      'Cllr Wen Zhou +447400121003 confirmed / ?',
      'Mr J. Smith / Ms K. Jones',
    ],
  ],
  [
    'a category that holds age bands',
    'BR',
    `Nº do convite;Nome;Categoria;Mesa;Status RSVP
    001;Wagner Sobral;Adulto;1;Confirmado
    001;Tom Sobral;Criança;1;Confirmado
    002;Marlene Bispo;Adulto;2;Cancelado`,
    ['Wagner Sobral #1 confirmed / Tom Sobral child', 'Marlene Bispo #2 declined'],
  ],
  [
    'tables that a program wrote as numbers',
    'US',
    `Name,Table
    Rob Nash,1.2E+01
    Kay Olsen,4.0`,
    ['Rob Nash #12', 'Kay Olsen #4'],
  ],
  [
    'first and last without the word "name"',
    'US',
    `Salutation,First,Last,Spouse/Guest First,Spouse/Guest Last,# Attending,Response,Cell
    Mr.,Wade,Holcomb,June,Holcomb,2,Accepts with pleasure,201-555-1001
    Ms.,Orla,Finch,,,0,Declines with regret,
    Dr.,Ken,Ito,,,2,Accepts with pleasure,`,
    ['Wade Holcomb +12015551001 confirmed / June Holcomb', 'Orla Finch declined', 'Ken Ito confirmed / ?'],
  ],
  [
    'whether an answer came, beside the answer',
    'US',
    `Guest,+1?,+1 Name,Invited to Rehearsal Dinner?,Save the Date Sent,RSVP Received,Attending?
    Marcus Bell,Yes,Tina Cho,Yes,Yes,Yes,Yes
    Dana Frost,No,,No,Yes,Yes,No
    Eli Stone,Yes,,No,Yes,No,`,
    ['Marcus Bell confirmed / Tina Cho', 'Dana Frost declined', 'Eli Stone / ?'],
  ],
  [
    'a question about everyone else in the party',
    'US',
    `Timestamp,What is your full name?,Will you be joining us?,"How many people are in your party, including yourself?",Please list the names of everyone else in your party,Best number to reach you,Any song requests?
    1/2/2027 10:00,Nora Quill,"Yes, can't wait!",3,Ben Quill and Lou Quill,(201) 555-1001,ABBA
    1/2/2027 11:00,Sid Vance,"Sorry, can't make it",,,201.555.1002,`,
    ['Nora Quill +12015551001 confirmed / Ben Quill / Lou Quill', 'Sid Vance +12015551002 declined'],
  ],
  [
    'ticks under Yes and No',
    'US',
    `Party,Guest 1,Guest 2,Guest 3,Phone #,Table #,Yes,No
    Reyes,Al Reyes,Bo Reyes,,2015551001,3,x,
    Kim,Su Kim,,,,4,,x
    Tate,Jo Tate,Guest,,,4,,`,
    ['Al Reyes +12015551001 #3 confirmed / Bo Reyes', 'Su Kim #4 declined', 'Jo Tate #4 / ?'],
  ],
  [
    'counts without a header, which agree with the names',
    'BR',
    `Família Toledo;4;confirmado;(19) 98877-1001
    Wanda Pires;1;confirmado;
    Nilo e Bete;2;não vai;(19) 98877-1003`,
    [
      'Família Toledo +5519988771001 confirmed / ? / ? / ?',
      'Wanda Pires confirmed',
      'Nilo +5519988771003 declined / Bete',
    ],
  ],
  [
    'a booking reference',
    'GB',
    `Booking Reference,Lead Booker,Attendee,Ticket,Places,Contact No.,Status
    BK-01,Ann Frey,Ann Frey,Dinner,1,07400121001,Booked
    BK-01,Ann Frey,Tom Frey,Dinner,1,07400121001,Booked
    BK-02,Raj Sen,Raj Sen,Dinner,1,,Cancelled`,
    ['Ann Frey +447400121001 confirmed / Tom Frey', 'Raj Sen declined'],
  ],
  [
    'a column for each half of a couple',
    'US',
    `Husband,Wife,Last Name,Kids,Phone
    Carl,Edie,Munson,2,2015551001
    ,Pearl,Voss,,
    Abe,,Katz,0,`,
    ['Carl Munson +12015551001 / Edie / ? child / ? child', 'Pearl Voss', 'Abe Katz'],
  ],
  [
    'a contact column with few phones',
    'BR',
    `Quem;Quantos;Contato;Vai?
    Tia Cotinha;2;falar com a mãe;talvez
    Primo Zeca;1;11 98877-1002;vai sim
    Lurdinha;3;lu@x.com;n
    Pati;1;insta @pati;s`,
    ['Tia Cotinha / ?', 'Primo Zeca +5511988771002 confirmed', 'Lurdinha declined / ? / ?', 'Pati confirmed'],
  ],
  [
    'men and women counted apart',
    'BR',
    `Convidado;Homens;Mulheres;Crianças
    Família Reis;1;2;1
    Dora Paz;;1;`,
    ['Família Reis / ? / ? / ? child', 'Dora Paz'],
  ],
  [
    'paying and free guests counted apart',
    'BR',
    `Nome;Pagantes;Não pagantes;Telefone
    Aldo e Bete;2;1;51988771001
    Dora Paz;1;0;`,
    ['Aldo +5551988771001 / Bete / ?', 'Dora Paz'],
  ],
  [
    'a bare "Nome" after a question about companions',
    'BR',
    `Nome;E-mail;Telefone;Leva acompanhante;Quantos;Nome(s)
    Wagner Sobral;w@x.com;92988771001;Sim;2;Kátia e Tom
    Marlene Bispo;m@x.com;;Não;;`,
    ['Wagner Sobral +5592988771001 / Kátia / Tom', 'Marlene Bispo'],
  ],
  [
    'one header over several companions',
    'BR',
    `;Casamento Ana & Rui — 12/06/2027
    ;
    ;Nome do convidado;Acompanhantes;;;Telefone
    ;;1;2;3;
    ;Wagner Sobral;Kátia;Tom;;92988771001
    ;Marlene Bispo;;;;`,
    ['Wagner Sobral +5592988771001 / Kátia / Tom', 'Marlene Bispo'],
  ],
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
    ['Vic Alden +12015551001 confirmed / Joy Lee', 'Wren Boyd declined'],
  ],
  [
    "a ticket's name beside its buyer",
    'GB',
    `Ticket No,Name on ticket,Bought by,Table no,Seat no,Mob
    001,Vic Alden,Vic Alden,1,1,07400121001
    002,Joy Lee,Vic Alden,1,2,
    003,Wren Boyd,Wren Boyd,2,1,`,
    ['Vic Alden +447400121001 #1 / Joy Lee', 'Wren Boyd #2'],
  ],
  [
    'an age after each child',
    'BR',
    `Nome;Esposo(a);Filho 1;Idade;Filho 2;Idade;Cel
    Aldo Reis;Bete Reis;Caio;5;Duda;15;51988771001
    Enzo Luz;;;;;;`,
    ['Aldo Reis +5551988771001 / Bete Reis / Caio child / Duda teen', 'Enzo Luz'],
  ],
  [
    'a yes under each numbered companion',
    'BR',
    `Nome;Acompanhante 1;Acompanhante 2;Acompanhante 3
    Edson Kroth;sim;sim;
    Íria Lenz;X;;
    Jair Motta;Ana Motta;sim;`,
    ['Edson Kroth / ? / ?', 'Íria Lenz / ?', 'Jair Motta / Ana Motta / ?'],
  ],
  [
    'counts with remarks',
    'BR',
    `Nome,Quantidade,Obs
    Edson Kroth,2 (ele e esposa),
    Íria Lenz,1 ou 2,
    Jair Motta,3 + 1 bebê,
    Kelly Nunes,?,`,
    ['Edson Kroth / ?', 'Íria Lenz', 'Jair Motta / ? / ? / ? child', 'Kelly Nunes'],
  ],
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

test('an age that is kept in the notes reads as an age', async () => {
  const { parties } = await read(`Nome;Idade;Acompanhantes
    Miguel Reis;8;
    Lia Prado;5 anos;
    Ana Lemos;;Téo Lemos (7)`);
  expect(parties.map(({ notes }) => notes)).toEqual(['Miguel Reis (Idade: 8)', 'Lia Prado: 5 anos', 'Téo Lemos (7)']);
});
