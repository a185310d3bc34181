import { expect, test } from 'vitest';
import { phoneKey } from './phone-key';
import { readReply } from './read-reply';

test.each([
  ['confirmed', ['sim', 'SIM!!!', ' Sim. ', 'sím', 'Yes 🎉', '1', '1️⃣', '*sim* ❤️', 'sim 👍🏽', '¡Sim!', 'yes 👨‍👩‍👧']],
  ['declined', ['não', 'NAO', 'Na\u0303o…', 'no', '2', '2.', 'não 😢', '"No"']],
  ['confirmed', ['Sim, vou', 'sim vou!']],
  ['declined', ['Não vou', 'nao vou.']],
  [undefined, ['Não?', 'sim??', '¿sim', '2?', 'não ❓', 'Não vou?', 'não vou faltar', 'Não, vou!']],
  ['stop', ['STOP', 'Sair', 'parar!', 'pare por favor', 'Não quero mais receber mensagens', 'parem de me mandar isso']],
  [
    undefined,
    ['sim, mas só eu', 'não sei', '', '👍', '12', '1,2', '+1', '-1', 'sim não', 'simone', 'sim 不', 'não posso sair'],
  ],
])('replies that mean %s', (meaning, replies) => {
  expect(replies.filter((reply) => readReply(reply) !== meaning)).toEqual([]);
});

test.each([
  ['+5551999990000', '555199990000', true],
  ['+5555999990000', '555599990000', true],
  ['+522221234567', '5212221234567', true],
  ['+5491123456789', '541123456789', true],
  ['+5551933330000', '555133330000', false],
  ['+5551999990000', '5511999990000', false],
])('%s and %s are one phone: %s', (stored, reported, isSame) => {
  expect(phoneKey(stored) === phoneKey(reported)).toBe(isSame);
});
