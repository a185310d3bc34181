import { describe, expect, test } from 'vitest';
import { formatPhone } from './format-phone';
import { normalizePhone } from './normalize-phone';

describe('normalizePhone', () => {
  test.each([
    '(51) 99999-0000',
    '51 9 9999 0000',
    '51.99999.0000',
    '051 99999-0000',
    '0 21 51 99999-0000',
    '(0xx51) 99999-0000',
    '5551999990000',
    '+55 (051) 99999-0000',
    '0055 51 99999 0000',
    '\u202a+55 51 99999\u20110000\u202c',
    '51999990000.0',
    "'+5551999990000",
    'cel: 51 99999-0000 (whats)',
    'https://wa.me/5551999990000',
    '(51) 9999-0000',
    '555199990000',
    '+55 51 9999-0000',
    '0 15 51 9999-0000',
  ])('reads %s in Brazil', (text) => expect(normalizePhone(text, 'BR')).toBe('+5551999990000'));

  test.each([
    ['(55) 99999-0000', 'BR', '+5555999990000'],
    ['55 9999-0000', 'BR', '+5555999990000'],
    ['555599990000', 'BR', '+5555999990000'],
    ['(51) 3333-4444 ramal 21', 'BR', '+555133334444'],
    ['351912345678', 'BR', '+351912345678'],
    ['+1 (201) 555-0123', 'BR', '+12015550123'],
    ['+55 51 9999-0000', 'US', '+5551999990000'],
    ['1-201-555-0123', 'US', '+12015550123'],
    ['+52 1 55 1234 5678', 'BR', '+525512345678'],
    ['5215512345678', 'MX', '+525512345678'],
    ['044 55 1234 5678', 'MX', '+525512345678'],
    ['011 15-2345-6789', 'AR', '+5491123456789'],
    ['4915112345678', 'DE', '+4915112345678'],
    ['468555123', 'SE', undefined],
    ['991234567', 'EC', '+593991234567'],
    ['+44 (0)7400 123456', 'US', '+447400123456'],
    ['00351 912 345 678', 'PT', '+351912345678'],
  ])('reads %s in %s', (text, country, phone) => expect(normalizePhone(text, country)).toBe(phone));

  test.each([
    ['no area code', '99999-0000'],
    ['no area code after the country code', '+55 99999-0000'],
    ['a lost last digit', '(51) 99999-000'],
    ['a lost middle digit', '(51) 9 999-0000'],
    ['ten digits in a run, which may have lost any digit', '5199999000'],
    ['a North American number in a run', '9176550123'],
    ['a digit too many', '499999900001'],
    ['an area code that does not exist', '(20) 99999-0000'],
    ['a North American number', '(917) 555-0123'],
    ['a plus before an area code', '+51 99999-0000'],
    ['a rounded number', '5.5519999E+12'],
    ['a tax id', '119.876.543-21'],
    ['two numbers', '51 99999-0000 / 51 99999-0001'],
    ['masked digits', '51 99999-000*'],
    ['an address', '51999990000@example.com'],
    ['words', 'perguntar'],
  ])('gives nothing for %s', (_, text) => expect(normalizePhone(text, 'BR')).toBeUndefined());
});

test.each([
  ['+5551999990000', 'BR', '(51) 99999-0000'],
  ['+555133334444', 'US', '+55 51 3333-4444'],
  ['+12015550123', 'US', '(201) 555-0123'],
  ['+12015550123', 'BR', '+1 201 555-0123'],
  ['+351912345678', 'BR', '+351 912 345 678'],
  ['+525512345678', 'BR', '+52 551 234 5678'],
])('formatPhone shows %s in %s as %s, which reads back', (phone, country, shown) => {
  expect(formatPhone(phone, country)).toBe(shown);
  expect(normalizePhone(shown, country)).toBe(phone);
});
