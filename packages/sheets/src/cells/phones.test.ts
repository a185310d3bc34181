import { normalizePhone } from '@guestlist/domain';
import { expect, test } from 'vitest';
import { readPhone } from './phones';

test('a mobile in a list is read as a form reads it, for every area code', () => {
  for (let start = 100; start < 1000; start++) {
    const [area, digit, rest] = [Math.floor(start / 10), start % 10, String(start * 9973).padStart(7, '0')];
    for (const text of [`${area}9${digit}${rest}`, `+55 (${area}) 9${digit}${rest.slice(0, 3)}-${rest.slice(3)}`]) {
      expect(readPhone(text, { country: 'BR' }).phone).toBe(normalizePhone(text, 'BR'));
    }
  }
});
