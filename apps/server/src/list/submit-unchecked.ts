import { limits, parseOperation, type Operation, type Outcome } from '@guestlist/domain';
import { failure } from '../http/http-error';

/** Validates each input by itself and submits the valid ones. The outcomes are in the order of the inputs. */
export async function submitUnchecked(
  inputs: readonly unknown[],
  submit: (operations: Operation[]) => Promise<Outcome[]>,
): Promise<Outcome[]> {
  const limit = limits.operationsPerRequest;
  if (inputs.length > limit) throw failure(413, 'too_large', { limit: `${limit} operations` });
  const parsed = inputs.map(parseOperation);
  const outcomes = (await submit(parsed.filter((each) => 'kind' in each))).values();
  return parsed.map((each) =>
    'kind' in each ? (outcomes.next().value as Outcome) : { status: 'refused', refusal: each },
  );
}
