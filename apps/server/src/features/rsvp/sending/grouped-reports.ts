import { setTimeout as pause } from 'node:timers/promises';
import { letOthersIn } from '../../../base/long-work';
import type { RsvpContext } from '../context';
import type { Report } from '../providers/provider';
import { recordReports } from './reports';

const REST_WHILE_DOORS_ARE_OPEN_MS = 400;

/**
 * Records the statuses of many webhooks together, one group at a time. Meta sends up to three for each message, and
 * with a transaction each they would queue up in front of the door's.
 */
export function groupedReports(context: RsvpContext): (reports: Report[]) => Promise<void> {
  let gathering: { reports: Report[]; recorded: Promise<void> } | undefined;
  let previous: Promise<unknown> = Promise.resolve();
  const rest = (): Promise<void> =>
    context.writer.turns.doorsAreOpen ? pause(REST_WHILE_DOORS_ARE_OPEN_MS) : letOthersIn();

  function gather(): NonNullable<typeof gathering> {
    const reports: Report[] = [];
    const recorded = previous.then(() => {
      gathering = undefined;
      return recordReports(context, reports);
    });
    previous = recorded.then(rest, rest);
    return { reports, recorded };
  }

  return (reports) => {
    if (reports.length === 0) return Promise.resolve();
    gathering ??= gather();
    gathering.reports.push(...reports);
    return gathering.recorded;
  };
}
