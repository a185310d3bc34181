import { expect, test } from 'vitest';
import { bestQuality, generateSeating, qualityOf } from '../testing';
import { seatTheRest } from './seat-the-rest';

const room = (frees, parties, pairs = {}) => ({
  tables: frees.map((free, at) => ({ id: String(at + 1), free })),
  parties: parties.map(([id, size, table]) => ({ id, size, table, circles: [] })),
  together: [],
  apart: [],
  ...pairs,
});

test.each([1, 2, 3])('every unseated party is placed whole within the rules, or named (seed %i)', (seed) => {
  const problem = generateSeating(200, seed);
  const { placed, unplaced } = seatTheRest(problem);
  const unseated = problem.parties.filter(({ table }) => !table);
  expect([...placed, ...unplaced].map(({ partyId }) => partyId).sort()).toEqual(unseated.map(({ id }) => id).sort());
  expect(placed.filter(({ shares }) => shares.length !== 1)).toEqual([]);
  expect(qualityOf(problem, { placed }).seated).toBe(placed.reduce((sum, { shares }) => sum + shares[0].size, 0));
});

test.each([1, 2, 3, 4, 5, 6])('a small room comes within 5% of the best (seed %i)', (seed) => {
  const problem = generateSeating(28, seed);
  const [ours, best] = [qualityOf(problem, seatTheRest(problem)), bestQuality(problem)];
  expect(ours.seated).toBe(best.seated);
  expect(ours.acquaintances).toBeGreaterThanOrEqual(best.acquaintances * 0.95);
});

test('only a party that no table could hold is split', () => {
  const { placed, unplaced } = seatTheRest(
    room(
      [10, 6, 6],
      [
        ['Reis', 13],
        ['Luz', 7],
        ['Melo', 4, '2'],
        ['Dias', 4, '3'],
      ],
    ),
  );
  expect(placed).toEqual([
    {
      partyId: 'Reis',
      shares: [
        { table: '1', size: 10 },
        { table: '2', size: 3 },
      ],
    },
  ]);
  expect(unplaced).toEqual([{ partyId: 'Luz', reason: 'no_room' }]);
});

test.each([
  ['together', [1, 8], { together: [['Luz', 'Melo']] }],
  ['apart', [4], { apart: [['Luz', 'Melo']] }],
])('a party that a pair keeps out is told apart from one with no room: %s', (reason, frees, pairs) => {
  const problem = room(
    frees,
    [
      ['Melo', 4, '1'],
      ['Luz', 2],
    ],
    pairs,
  );
  expect(seatTheRest(problem)).toEqual({ placed: [], unplaced: [{ partyId: 'Luz', reason }] });
});

test('pairs that contradict each other seat neither party', () => {
  const problem = room(
    [8, 8],
    [
      ['Melo', 2],
      ['Luz', 2],
    ],
    { together: [['Luz', 'Melo']], apart: [['Melo', 'Luz']] },
  );
  expect(seatTheRest(problem).placed).toEqual([]);
});

test('nobody is left alone at a table, and no more tables are used than are needed', () => {
  const { placed } = seatTheRest(
    room(
      [10, 10, 10, 10],
      Array.from({ length: 11 }, (_, at) => [`guest ${at}`, 1]),
    ),
  );
  const heads = ['1', '2', '3', '4'].map((id) => placed.filter(({ shares }) => shares[0].table === id).length);
  expect(heads.sort((a, b) => a - b)).toEqual([0, 0, 5, 6]);
});
