// Stands in for Vitest's runner, which needs Node. The matchers are Vitest's own.
import { chai, JestAsymmetricMatchers, JestChaiExpect, JestExtend } from '@vitest/expect';

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);
export const { expect } = chai;

const tests = [];

export const describe = (_, declare) => declare();
export const test = (name, run) => tests.push({ name, run });
test.each = (cases) => (name, run) =>
  cases.forEach((each, at) => test(`${name} (case ${at + 1})`, () => (Array.isArray(each) ? run(...each) : run(each))));

export async function runTests() {
  let failed = 0;
  for (const { name, run } of tests) {
    try {
      await run();
    } catch (error) {
      failed += 1;
      print(`FAIL ${name}\n${error.stack}\n${error.cause?.stack ?? ''}`);
    }
  }
  print(`Hermes: ${tests.length - failed} passed, ${failed} failed`);
}
