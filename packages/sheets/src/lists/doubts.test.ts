import { describeOption, describeQuestion } from '@guestlist/messages/sheets';
import { expect, test } from 'vitest';
import { outline, read } from './outline';

const PHONES = 'Nome,Fone\nIara Melo,5199990000\nCiro Vaz,51 88880001\nOtto Weiss,5133334444\nUna Dale,9176550123';

test.each([
  [
    'column_meaning',
    'Name,Entourage\nIara Melo,Paul Ames\nCiro Vaz,Mary Best',
    ['Iara Melo', 'Ciro Vaz'],
    ['Iara Melo / Paul Ames', 'Ciro Vaz / Mary Best'],
  ],
  [
    'column_meaning',
    'Name,Account partner\nIara Melo,Paul Ames\nCiro Vaz,Mary Best',
    ['Iara Melo', 'Ciro Vaz'],
    ['Iara Melo / Paul Ames', 'Ciro Vaz / Mary Best'],
  ],
  [
    'column_meaning',
    'Name,Kids chairs\nIara Melo,2\nCiro Vaz,0',
    ['Iara Melo', 'Ciro Vaz'],
    ['Iara Melo / ? child / ? child', 'Ciro Vaz'],
  ],
  [
    'column_meaning',
    'Nome,Bocas\nIara Melo,3\nCiro Vaz,2',
    ['Iara Melo', 'Ciro Vaz'],
    ['Iara Melo / ? / ?', 'Ciro Vaz / ?'],
  ],
  [
    'column_meaning',
    'Nome,Topa?\nIara Melo,sim\nCiro Vaz,não',
    ['Iara Melo', 'Ciro Vaz'],
    ['Iara Melo confirmed', 'Ciro Vaz declined'],
  ],
  ['column_meaning', 'Nome,Pessoas,Crianças\nIara Melo,2,1', ['Iara Melo / ? child'], ['Iara Melo / ? / ? child']],
  [
    'parties',
    'Nome,Protocolo\nIara Melo,K-70\nRui Melo,K-70\nCiro Vaz,K-71',
    ['Iara Melo / Rui Melo', 'Ciro Vaz'],
    ['Iara Melo', 'Rui Melo', 'Ciro Vaz'],
  ],
  [
    'parties',
    'Nome,Protocolo\nIara Melo,a7f3\nCiro Vaz,\nRui Melo,a7f3',
    ['Iara Melo / Rui Melo', 'Ciro Vaz'],
    ['Iara Melo', 'Ciro Vaz', 'Rui Melo'],
  ],
  ['header_row', 'Fulano,Ligar\nLia,51999990000', ['Lia +5551999990000'], ['Fulano', 'Lia +5551999990000']],
  [
    'one_or_two',
    'Nome\nIvo Prado e Zuleica\nAna Luz',
    ['Ivo Prado / Zuleica', 'Ana Luz'],
    ['Ivo Prado e Zuleica', 'Ana Luz'],
  ],
  [
    'answer',
    'Nome,RSVP\nLia,sim\nAda,sim\nRui,Vai viajar',
    ['Lia confirmed', 'Ada confirmed', 'Rui'],
    ['Lia confirmed', 'Ada confirmed', 'Rui confirmed'],
  ],
  [
    'repeated_rows',
    'Nome\nLia Prado\nRui Vale\nLia Prado',
    ['Lia Prado', 'Rui Vale', 'Lia Prado'],
    ['Lia Prado', 'Rui Vale'],
  ],
  [
    'rows_are_guests',
    'Nome,Pessoas\nIara,1\nDavi,1\nMotoclube Asas,\nOtto,1',
    ['Iara', 'Davi', 'Motoclube Asas', 'Otto'],
    ['Iara', 'Davi', 'Otto'],
  ],
  [
    'ninth_digit',
    PHONES,
    ['Iara Melo +5551999990000', 'Ciro Vaz +5551988880001', 'Otto Weiss +555133334444', 'Una Dale'],
    ['Iara Melo', 'Ciro Vaz', 'Otto Weiss +555133334444', 'Una Dale'],
  ],
])('asks %s of %j, and is sure after either answer', async (code, list, ...outcomes) => {
  const reading = await read(list);
  expect(outline(reading)).toEqual(outcomes[0]);
  expect(reading).toMatchObject({ sure: false, questions: [{ code }] });
  for (const [place, parties] of outcomes.entries()) {
    const { corrections, people } = reading.questions[0].options[place];
    const answered = await read(list, 'BR', ...corrections);
    expect(outline(answered)).toEqual(parties);
    expect(answered).toMatchObject({ people, sure: true, questions: [] });
  }
});

test('a question and its answers are put in words', async () => {
  const [question] = (await read('Nome,Bocas\nIara Melo,3\nCiro Vaz,2')).questions;
  expect(describeQuestion(question, 'en')).toBe('What does the column Bocas hold, as in "3"?');
  expect(describeOption(question.options[1], 'pt-BR')).toBe('Total de pessoas no convite');
});

test('a ninth digit that is a guess is shown on each row', async () => {
  const reading = await read(PHONES);
  expect(reading.warnings.map(({ code }) => code)).toEqual(['ninth_digit_added', 'ninth_digit_added', 'bad_phone']);
  expect(reading.parties[0]?.notes).toBe('Fone: 5199990000');
});

test.each([
  ['size_unknown', 'Nome\nLia Prado e família\nRui Vale'],
  ['total_differs', 'Nome,Pessoas\nLia,2\nRui,2\nTotal,9'],
  ['bad_count', 'Nome\nAna Reis +501\nRui Vale'],
  ['names_doubtful', 'Nome\nk_100\nk_200\nk_300'],
])('is not sure of a list with %s, and asks about it', async (code, list) => {
  const reading = await read(list);
  expect(reading).toMatchObject({ sure: false, questions: [{ code }] });
  expect(reading.warnings.map((warning) => warning.code)).toContain(code);
});
