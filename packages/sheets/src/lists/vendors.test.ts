import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a wedding site with adults and children counted apart',
    'BR',
    `
    Nome no convite;E-mail;Telefone;Vai ao evento?;Qtd. adultos;Qtd. crianças;Nomes dos acompanhantes;Data da confirmação
    Helena Furtado;h@example.com;(31) 98888-0001;Sim;2;1;Caio Furtado, Bia Furtado;02/03/2027
    Otto Weiss;o@example.com;31 8888-0002;Não;0;0;;03/03/2027
    Nair Pontes;;;Sim;2;0;;03/03/2027`,
    [
      'Helena Furtado +5531988880001 confirmed / Caio Furtado / Bia Furtado child',
      'Otto Weiss +5531988880002 declined',
      'Nair Pontes confirmed / ?',
    ],
  ],
  [
    'a wedding site with an invitation code',
    'BR',
    `
    Código do convite,Identificação do convite,Convidado,Tipo,Status,Celular com DDD
    A7K2,Tios de Bauru,Wilson Tanaka,Adulto,Confirmado,14988880001
    A7K2,Tios de Bauru,Emi Tanaka,Criança,Ausente,
    B9Q1,Dona Zélia,Zélia Braga,Adulto,Sem resposta,14988880002`,
    ['Wilson Tanaka +5514988880001 confirmed / Emi Tanaka declined child', 'Zélia Braga +5514988880002'],
  ],
  [
    'a registry with a household a row and answers for each',
    'US',
    `
    First Name,Last Name,Suffix,Plus One First Name,Plus One Last Name,Email,Mobile,RSVP,Plus One RSVP,Meal Choice,Plus One Meal Choice
    Nora,Quill,,Abe,Stone,n@example.com,201.555.0141,Attending,Declined,Fish,
    Wes,Hart,Jr.,,,,,No Response,,,`,
    ['Nora Quill +12015550141 confirmed / Abe Stone declined', 'Wes Hart'],
  ],
  [
    'a registry with a party name on each row',
    'US',
    `
    First Name,Last Name,Party,Phone,Street Address 1,City,State/Province,Zip/Postal Code,My Notes,Wedding Day - RSVP,Wedding Day - Thank You Sent
    Nora,Quill,The Quill Family,2015550141,1 Elm,Newark,NJ,07102,,Attending,No
    Guest,,The Quill Family,,1 Elm,Newark,NJ,07102,,Attending,No
    Wes,Hart,Wes Hart,,2 Oak,Newark,NJ,07102,,Regret,Yes`,
    ['Nora Quill +12015550141 confirmed / ?', 'Wes Hart declined'],
  ],
  [
    'a registry that leaves a plus-one without a name',
    'US',
    `
    first name,last name,envelope name,party,email,rsvp
    nora,quill,,p-1,,Accepts with pleasure
    ,,,p-1,,
    wes,hart,,p-2,,Declines with regret`,
    ['nora quill confirmed / ? none', 'wes hart declined'],
  ],
  [
    'a ticket shop whose attendees are the buyer',
    'US',
    `
    Order #,Order Date,First Name,Last Name,Email,Quantity,Price Tier,Ticket Type,Attendee #,Order Type,Total Paid,Attendee Status,Cell Phone
    8801,2027-02-01 10:00,Nora,Quill,n@example.com,1,,Dinner,5501,Completed,120.00,Attending,(201) 555-0141
    8801,2027-02-01 10:00,Abe,Stone,n@example.com,1,,Dinner,5502,Completed,120.00,Attending,
    8802,2027-02-02 11:00,Wes,Hart,w@example.com,3,,Dinner,5503,Completed,360.00,Not Attending,`,
    ['Nora Quill +12015550141 confirmed / Abe Stone', 'Wes Hart declined / ? / ?'],
  ],
  [
    'a ticket shop with a summary above its header',
    'BR',
    `
    Evento:;Baile da Primavera;;;;
    Local:;Clube Central;;;;
    Total de participantes:;3;;;;
    ;;;;;
    Nº do pedido;Nome do comprador;Nome do participante;CPF;Valor;Situação do pedido
    77;Iara Melo;Iara Melo;111.444.777-35;R$ 80,00;Aprovado
    77;Iara Melo;Ciro Melo;;R$ 80,00;Aprovado
    78;Davi Luz;;;R$ 80,00;Reembolsado`,
    ['Iara Melo confirmed / Ciro Melo', 'Davi Luz declined'],
  ],
  [
    'a form in Portuguese',
    'BR',
    `
    Carimbo de data/hora,Qual é o seu nome?,Você poderá comparecer?,Quantas pessoas virão com você?,Qual o nome delas?,Deixe seu número de WhatsApp,Deixe um recado para os noivos
    01/02/2027 10:00:00,Iara Melo,"Sim, estarei lá!",2,Ciro e Nina,(85) 98888-0001,Parabéns!
    01/02/2027 11:00:00,Davi Luz,Infelizmente não poderei ir,0,,85988880002,`,
    ['Iara Melo +5585988880001 confirmed / Ciro / Nina', 'Davi Luz +5585988880002 declined'],
  ],
  [
    'a form in English',
    'US',
    `
    Timestamp,What's your full name?,Will you be able to join us?,"How many people are in your party, including yourself?",Names of anyone coming with you,Best number to reach you,Any dietary restrictions?
    2/1/2027 10:00:00,Nora Quill,"Yes, I'll be there",3,Abe Stone,201-555-0141,None
    2/1/2027 11:00:00,Wes Hart,"Sorry, can't make it",,,,`,
    ['Nora Quill +12015550141 confirmed / Abe Stone / ?', 'Wes Hart declined'],
  ],
  [
    'a form in Spanish',
    'MX',
    `
    Marca temporal,Nombre y apellido,¿Asistirás a la boda?,¿Llevarás acompañante?,Nombre de tu acompañante,Número de celular
    1/2/2027 10:00,Ximena Ortega y Gasset,"Sí, ahí estaré",Sí,Iker Sol,55 1234 5678
    1/2/2027 11:00,Beto Ruiz,No podré asistir,No,,+52 1 33 1234 5678`,
    ['Ximena Ortega y Gasset +525512345678 confirmed / Iker Sol', 'Beto Ruiz +523312345678 declined'],
  ],
  [
    'an office form with a name of its own beside the question',
    'BR',
    `
    ID;Hora de início;Hora de conclusão;Email;Nome;Nome completo;Confirma presença?;Levará acompanhante?
    1;1/2/27 10:00;1/2/27 10:01;anonymous;;Iara Melo;Sim;Não
    2;1/2/27 10:05;1/2/27 10:06;anonymous;;Davi Luz;Sim;Sim`,
    ['Iara Melo confirmed', 'Davi Luz confirmed / ?'],
  ],
  [
    'an older contacts export',
    'BR',
    `
    Name,Given Name,Additional Name,Family Name,Yomi Name,Name Prefix,Nickname,Short Name,Maiden Name,Group Membership,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value,Organization 1 - Name
    Iara Melo,Iara,,Melo,,,,,,* myContacts,Mobile,+55 85 98888-0001 ::: +55 85 3222-0001,,,
    ,Davi,da,Luz,,,,,,* myContacts,Home,,Mobile,041 85 98888-0002,Acme`,
    ['Iara Melo +5585988880001', 'Davi da Luz +5585988880002'],
  ],
  [
    "a mail program's contacts, whose spouses and assistants are empty",
    'US',
    `
    Title,First Name,Middle Name,Last Name,Company,Assistant's Name,Manager's Name,Business Phone,Home Phone,Mobile Phone,Spouse,Children,Categories,Notes
    Ms.,Nora,J.,Quill,Acme,Pat Lee,,(201) 555-0100,,(201) 555-0141,,,Friends,
    ,Wes,,Hart,,,,,201 555 0142,,,,,`,
    ['Nora J. Quill +12015550141', 'Wes Hart +12015550142'],
  ],
  [
    'a Spanish wedding site with surnames apart',
    'ES',
    `
    NOMBRE;APELLIDOS;GRUPO;MENÚ;MESA;CONFIRMADO;MÓVIL;SEXO
    Aitana;Ferrer Puig;Amigos de la novia;Adulto;Mesa 2;Confirmado;612 345 678;Mujer
    Unai;Etxeberria;Familia del novio;Adulto;Presidencial;Cancelado;;Hombre`,
    ['Aitana Ferrer Puig +34612345678 #2 confirmed', 'Unai Etxeberria #Presidencial declined'],
  ],
  [
    'a database dump',
    'BR',
    `
    id,guestName,groupId,isChild,phoneNumber,rsvpStatus,tableNumber,createdAt
    1,Iara Melo,10,false,+5585988880001,ACCEPTED,3,2027-01-01
    2,Nina Melo,10,true,NULL,ACCEPTED,3,2027-01-01
    3,Davi Luz,11,false,NULL,PENDING,NULL,2027-01-02`,
    ['Iara Melo +5585988880001 #3 confirmed / Nina Melo child', 'Davi Luz'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
