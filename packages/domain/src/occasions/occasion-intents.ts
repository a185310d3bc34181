import { inBatches } from '../operations/intents';
import { ruleOf, type Intent } from '../operations/operation';

/** The occasion at which an operation does its work. Undefined is the main one. */
export function occasionIdOf(intent: Intent): string | undefined {
  return 'occasionId' in intent && ruleOf(intent).atAnyOccasion ? intent.occasionId : undefined;
}

/** Sends intents to an occasion. Those that name one already, or that concern the whole event, stay as they are. */
export function intentsAt(occasionId: string | undefined, intents: readonly Intent[]): Intent[] {
  const isFree = (intent: Intent): boolean => ruleOf(intent).atAnyOccasion === true && !occasionIdOf(intent);
  return intents.map((intent) => (occasionId && isFree(intent) ? { ...intent, occasionId } : intent));
}

export function inviteIntents(
  occasionId: string | undefined,
  personIds: readonly string[],
  invited: boolean,
): Intent[] {
  return inBatches(personIds).map((batch) => ({ kind: 'occasion.invite', occasionId, personIds: batch, invited }));
}
