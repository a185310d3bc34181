import { expect, test } from 'vitest';
import { TypingHold } from './typing-hold';

test('frames pass at once, but wait for each other, in order, while someone types', () => {
  let [time, release] = [0, undefined];
  const after = (_, callback) => {
    release = callback;
    return () => undefined;
  };
  const hold = new TypingHold({ monotonic: () => time, after });
  const taken = [];
  const send = (frame) => hold.pass(() => taken.push(frame));
  send(1);
  hold.noteKey();
  send(2);
  time = 1000;
  send(3);
  expect(taken).toEqual([1]);
  release();
  send(4);
  expect(taken).toEqual([1, 2, 3, 4]);
});
