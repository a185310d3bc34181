import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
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
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
