import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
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
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
