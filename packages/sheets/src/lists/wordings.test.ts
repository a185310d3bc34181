import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'numbered passes and seats, which count nobody',
    'US',
    'Name,Additional guests,Parking,Placement\nPriya Rao,1,P-12,Seat 7\nOmar Aziz,,P30,Seat 4',
    ['Priya Rao / ?', 'Omar Aziz'],
  ],
  [
    'attendance in other years, which answers nothing',
    'US',
    'Name,Years attending,Attendance last year\nPriya Rao,4,Yes\nOmar Aziz,0,No',
    ['Priya Rao', 'Omar Aziz'],
  ],
  [
    'empty rows within and between households',
    'BR',
    'Família,Nome\nMelo,Iara Melo\n\n,Ciro Melo\n,Bia\n\n,Otto Weiss',
    ['Iara Melo / Ciro Melo / Bia', 'Otto Weiss'],
  ],
  [
    'a sum formula copied beside headings and spare rows',
    'BR',
    'NOMES;ADULTOS;CRIANÇAS;TOTAL\nFAMÍLIA DO NOIVO;;;0\nJUREMA E ODAIR;2;1;3\nKAUÃ;1;;1\n;;;0\nSOMA;3;1;4',
    ['JUREMA / ODAIR / ? child', 'KAUÃ'],
  ],
  [
    'a ticket holder beside the purchaser',
    'US',
    'Booking Ref,Purchaser,Ticket Holder,Ticket Name,State\nB1,Priya Rao,Priya Rao,Early Bird,NJ\nB1,Priya Rao,Dev Rao,Early Bird,NJ\nB2,Omar Aziz,Li Wei,VIP,NY',
    ['Priya Rao / Dev Rao', 'Li Wei'],
  ],
  [
    'how many children, as a follow-up',
    'BR',
    'Nome,Vai levar crianças?,Quantas?,Telefone fixo,Celular\nJurema Paiva,Sim,2,61 3333-0001,61 98888-0001\nOdair Lins,Não,,61 3333-0002,',
    ['Jurema Paiva +5561988880001 / ? child / ? child', 'Odair Lins +556133330002'],
  ],
  [
    'a head table',
    'US',
    'Name,Table\nTable 1 (8 seats),\nPriya Rao,\nHead Table,\nOmar Aziz,',
    ['Priya Rao #1', 'Omar Aziz #Head Table'],
  ],
  [
    'how many companions, as a follow-up',
    'BR',
    'Nome,Acompanhante?,Quantos?\nJurema Paiva,Sim,2\nOdair Lins,Não,',
    ['Jurema Paiva / ? / ?', 'Odair Lins'],
  ],
  [
    'British headers',
    'US',
    'Surname,Forename,Mob,Table No.,No. of Guests,Coming?\nQuill,Nora,2015550141,T1,2,Y\nHart,Wes,,T2,1,N',
    ['Nora Quill +12015550141 #T1 confirmed / ?', 'Wes Hart #T2 declined'],
  ],
  [
    'numbered companions and a child',
    'BR',
    'Convidado;Acompanhante 1;Acompanhante 2;Criança 1;Tel.;Lado\nIara Melo;Ciro Melo;;Bia;85 98888-0001;Noiva\nDavi Luz;Namorada;;;;Noivo',
    ['Iara Melo +5585988880001 / Ciro Melo / Bia child', 'Davi Luz / ?'],
  ],
  [
    'a list from Argentina',
    'AR',
    'Apellido y Nombre;Cant. de personas;Nº Mesa;Asiste\nPérez Juan;3;4;SI\nSol Iker;1;4;NO',
    ['Pérez Juan #4 confirmed / ? / ?', 'Sol Iker #4 declined'],
  ],
  [
    'a size beside a plus-one flag',
    'US',
    'Name,Size,+1?\nNora Quill,2,yes\nWes Hart,1,no',
    ['Nora Quill / ?', 'Wes Hart'],
  ],
  [
    'a guest name beside a name',
    'US',
    'Name,Guest Name,Phone\nNora Quill,Abe Stone,2015550141\nWes Hart,,',
    ['Nora Quill +12015550141 / Abe Stone', 'Wes Hart'],
  ],
  [
    'a yes or no under Guest',
    'US',
    'Guest Name,Guest,Table\nNora Quill,Yes,1\nWes Hart,No,1',
    ['Nora Quill #1 / ?', 'Wes Hart #1'],
  ],
  [
    'a count of guests that has zeros',
    'US',
    'Name,Guests\nNora Quill,1\nWes Hart,0\nAbe Stone,2',
    ['Nora Quill / ?', 'Wes Hart', 'Abe Stone / ? / ?'],
  ],
  [
    'counts and names in one column',
    'BR',
    'Nome,Acompanhantes\nIara Melo,2\nDavi Luz,Bia Luz\nOtto Weiss,marido e 2 filhos\nNair Paz,nenhum',
    ['Iara Melo / ? / ?', 'Davi Luz / Bia Luz', 'Otto Weiss / ? / ? / ?', 'Nair Paz'],
  ],
  [
    'dependants named and counted',
    'BR',
    'Titular,Dependentes,Nº de dependentes,Contato\nIara Melo,Ciro,2,iara@example.com',
    ['Iara Melo / Ciro / ?'],
  ],
  [
    'country codes apart',
    'US',
    'Invitation ID,Guest First Name,Guest Last Name,Ceremony RSVP,Mobile Country Code,Mobile Number\n1,Nora,Quill,Will attend,+44,07400 123456\n1,Abe,Quill,Will not attend,,\n2,Wes,Hart,Awaiting reply,1,2015550141',
    ['Nora Quill +447400123456 confirmed / Abe Quill declined', 'Wes Hart +12015550141'],
  ],
  [
    'sections that repeat the header',
    'BR',
    'LISTA DE CONVIDADOS - 15 ANOS DA BIA,,\nTotal: 5,,\n,,\nFAMÍLIA,,\nNOME,QUANT.,FONE\nIara Melo,2,\nSubtotal,2,\n,,\nESCOLA,,\nNOME,QUANT.,FONE\nDavi Luz,3,\nSubtotal,3,\nTOTAL GERAL,5,',
    ['Iara Melo / ?', 'Davi Luz / ? / ?'],
  ],
  [
    'uneven numbering',
    'BR',
    '01 - Iara Melo\n02 - Davi Luz + Bia\n03- Otto Weiss e família\n4 Nair Paz\n5.Lia Prado 51999990000\n6. Rui+1',
    ['Iara Melo', 'Davi Luz / Bia', 'Otto Weiss / ?', 'Nair Paz', 'Lia Prado +5551999990000', 'Rui / ?'],
  ],
  [
    'dashes between names and phones',
    'US',
    'Nora Quill - (201) 555-0141\nWes & Flo Hart — +1 201 555 0142\nAbe Stone + 1\nLou Vance w/ guest\nThe Marshes (4)',
    [
      'Nora Quill +12015550141',
      'Wes Hart +12015550142 / Flo Hart',
      'Abe Stone / ?',
      'Lou Vance / ?',
      'The Marshes / ? / ? / ?',
    ],
  ],
  [
    'Mexican area codes apart',
    'MX',
    'Invitado,Acompañantes,Lada,Teléfono,Estatus\nIker Sol,1,55,1234 5678,Asistirá\nAna Paz,0,,sin número,No asistirá',
    ['Iker Sol +525512345678 confirmed / ?', 'Ana Paz declined'],
  ],
  [
    'two families with one surname',
    'US',
    'Household,Name,Table\nQuill,Nora Quill,1\n,Abe Quill,\n,,\nHart,Wes Hart,2\n,Flo Hart,\nQuill,Ed Quill,3',
    ['Nora Quill #1 / Abe Quill', 'Wes Hart #2 / Flo Hart', 'Ed Quill #3'],
  ],
  [
    'cancelled tickets',
    'BR',
    'Nome do Evento,Nome do Lote,Nome,Documento,Código da compra,Status do ingresso\nGala,1º lote,Iara Melo,11144477735,X1,Válido\nGala,1º lote,Ciro Melo,,X1,Válido\nGala,1º lote,Davi Luz,,X2,Cancelado',
    ['Iara Melo confirmed / Ciro Melo', 'Davi Luz declined'],
  ],
  [
    'a row of sums without a label',
    'US',
    'Name,Adults,Kids,Total\nNora Quill,2,1,3\nWes Hart,1,,1\n,3,1,4',
    ['Nora Quill / ? / ? child', 'Wes Hart'],
  ],
  [
    'children named or only counted',
    'US',
    "Full Name,Spouse/Partner,Children's Names,# of Children,Side\nNora Quill,Abe,Pip & Jo,2,Bride\nWes Hart,N/A,,1,Groom",
    ['Nora Quill / Abe / Pip child / Jo child', 'Wes Hart / ? child'],
  ],
  [
    'children counted by age',
    'BR',
    'Nome;Mesa;Crianças até 6 anos;Crianças 7 a 12;Adultos\nIara Melo;1;1;1;2',
    ['Iara Melo #1 / ? / ? child / ? child'],
  ],
  [
    'a group column with families and circles',
    'BR',
    'Nome,Grupo\nIara Melo,Família Melo\nCiro Melo,Família Melo\nDavi Luz,Amigos\nOtto Weiss,Amigos',
    ['Iara Melo / Ciro Melo', 'Davi Luz', 'Otto Weiss'],
  ],
  [
    'groups that are clubs',
    'US',
    'Name,Group\nNora Quill,Book Club\nWes Hart,Book Club\nAbe Stone,Rowing',
    ['Nora Quill', 'Wes Hart', 'Abe Stone'],
  ],
  [
    'a family column with circles',
    'BR',
    'Nome,Família\nIara,Família da Noiva\nCiro,Família da Noiva\nDavi,Família do Rui\nOtto,Amigos do Rui',
    ['Iara', 'Ciro', 'Davi', 'Otto'],
  ],
  [
    'numbered first and last names',
    'US',
    'Guest 1 First Name,Guest 1 Last Name,Guest 2 First Name,Guest 2 Last Name,Number of Additional Guests\nNora,Quill,Abe,Stone,0\nWes,Hart,,,1',
    ['Nora Quill / Abe Stone', 'Wes Hart / ?'],
  ],
  [
    'a follow-up question for the name',
    'BR',
    'Nome completo do convidado principal *,Você vai levar acompanhante?,"Se sim, qual o nome?",Celular/WhatsApp (com DDD)\nIara Melo,Sim,Ciro Melo,85988880001\nDavi Luz,Não,,',
    ['Iara Melo +5585988880001 / Ciro Melo', 'Davi Luz'],
  ],
  [
    'couples under first names',
    'US',
    'Last Name,First Name(s),Party\nQuill,Nora & Abe,2\nHart,Wes,1\nStone,Lou,3',
    ['Nora Quill / Abe Quill', 'Wes Hart', 'Lou Stone / ? / ?'],
  ],
  [
    'compound given names',
    'CO',
    'Nombres,Apellidos,Cupos,Núcleo familiar\nJuan Pablo,Gómez Ruiz,1,F1\nMaría José,Díaz,1,F1\nIker,Sol,2,F2',
    ['Juan Pablo Gómez Ruiz / María José Díaz', 'Iker Sol / ?'],
  ],
  [
    'a budget below the list',
    'BR',
    'Nome,Mesa\nIara Melo,1\nDavi Luz,2\n\nItem,Valor\nBuffet,3000\nFlores,400',
    ['Iara Melo #1', 'Davi Luz #2'],
  ],
  [
    'a footer',
    'US',
    'Name,Email,Phone\nNora Quill,n@example.com,\nWes Hart,,\n\n3 guests total,,\nPrinted on 2027-01-02,,',
    ['Nora Quill', 'Wes Hart'],
  ],
  [
    'a title above a list without a header',
    'BR',
    'Baile Azul\n\nIara Melo,85988880001\nOtto Weiss,85988880002',
    ['Iara Melo +5585988880001', 'Otto Weiss +5585988880002'],
  ],
  [
    'a wrapped name and numbers that a program wrote',
    'BR',
    'Nome,Mesa,Fone\n"Iara\nda Silva",12.0,8.5988880001E+10',
    ['Iara da Silva +5585988880001 #12'],
  ],
  [
    'codes that would dial',
    'US',
    'Name,Barcode\nPriya Rao,2025550101\nOmar Aziz,2025550102',
    ['Priya Rao', 'Omar Aziz'],
  ],
  [
    'unknown numbers beside a column of phones',
    'ES',
    'Abono,Nombre,Teléfono\n900112233,Nuria,612345678\n900112234,Oriol,',
    ['Nuria +34612345678', 'Oriol'],
  ],
  [
    'a landline before a mobile',
    'BR',
    'Name,Phone 1,Phone 2\nIara,(51) 3333-4444,(51) 99999-0000',
    ['Iara +5551999990000'],
  ],
  [
    "Mexico's word for a country code",
    'MX',
    'Nombre,Lada internacional,WhatsApp\nBrenda,1,2015550123',
    ['Brenda +12015550123'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});

test('a lone name among headings is kept, with a doubt', async () => {
  const reading = await read('Nome,Pessoas\nAmigos,\nIara,2\nDavi,1\nMotoclube Asas,\nOtto,1');
  expect(reading.people).toBe(5);
  expect(reading.warnings).toContainEqual(expect.objectContaining({ code: 'maybe_heading', row: 5 }));
});
