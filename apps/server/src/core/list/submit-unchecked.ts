import { limits, parseSentOperation, type Operation, type Outcome } from '@guestlist/domain';
import { failure } from '../../base/http/http-error';

export function parseEach(inputs: readonly unknown[]): ReturnType<typeof parseSentOperation>[] {
  const limit = limits.operationsPerRequest;
  if (inputs.length > limit) throw failure(413, 'too_large', { limit: `${limit} operations` });
  return inputs.map(parseSentOperation);
}

/** Validates each input by itself and submits the valid ones. The outcomes are in the order of the inputs. */
export async function submitUnchecked(
  inputs: readonly unknown[],
  submit: (operations: Operation[]) => Promise<Outcome[]>,
): Promise<Outcome[]> {
  const parsed = parseEach(inputs);
  const outcomes = (await submit(parsed.filter((each) => 'kind' in each))).values();
  return parsed.map((each) =>
    'kind' in each ? (outcomes.next().value as Outcome) : { status: 'refused', refusal: each },
  );
}
