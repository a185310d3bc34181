import { parseArgs } from 'node:util';
import { simulate } from './simulate';
import { openWorldDatabase } from './world/virtual-server';

const { values } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '1000' },
    laptop: { type: 'boolean' },
  },
});
const [first, count] = [Number(values.from), Number(values.seeds)];
if (!Number.isInteger(first) || !Number.isInteger(count) || count < 1) {
  throw new Error('--from and --seeds take whole numbers');
}

const database = await openWorldDatabase();
const laptopDatabase = values.laptop ? await openWorldDatabase() : undefined;
const failed: number[] = [];
let operations = 0;
for (let done = 1; done <= count; done++) {
  const seed = first + done - 1;
  try {
    const { log, broken } = await simulate(database, seed, laptopDatabase);
    operations += log.length;
    for (const [promise, seen] of Object.entries(broken))
      console.error(`Seed ${seed} broke "${promise}"`, count === 1 ? seen : '');
    if (Object.keys(broken).length > 0) failed.push(seed);
  } catch (error) {
    failed.push(seed);
    console.error(`Seed ${seed} threw`, error);
  }
  if (done % 10 === 0 || done === count) {
    console.log(`${done} seeds, ${operations} operations, failed: ${failed.join(' ') || 'none'}`);
  }
}
await database.close();
await laptopDatabase?.close();
process.exitCode = failed.length > 0 ? 1 : 0;
