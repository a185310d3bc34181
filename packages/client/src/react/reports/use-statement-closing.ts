import { callDeviceRoll, closeStatementIntents, unansweredDevices, type Intent } from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { useCallback, useEffect } from 'react';
import { useEvent, useEventState, useFromList } from '../event-context';
import { useTexts } from '../language';
import { useEndpointAction } from '../use-endpoint';
import { useCaveats, useDoorDevices } from './use-caveats';
import { useWording } from './use-wording';

const AWAITING_ANSWERS = { refetchInterval: 1000 };

export interface StatementClosing {
  /** Why the figures may yet change. They clear as the devices answer. */
  warnings: string[];
  actionLabel: string;
  /** They freeze the figures that are on screen. */
  intents: Intent[];
}

/**
 * For the dialog that closes a statement. A phone that lost its signal a moment ago does not look silent yet, so on
 * opening it asks every door device to report, and warns of those that have not.
 */
export function useStatementClosing(): StatementClosing {
  const t = useTexts(reportScreens);
  const say = useWording();
  const { eventId } = useEvent();
  const version = useEventState((state) => state.version);
  const intents = useFromList(useCallback((list) => closeStatementIntents(list, version), [version]));
  const { caveats } = useCaveats();
  const { devices } = useDoorDevices(AWAITING_ANSWERS);
  const { mutate: callRoll, data: call, isError } = useEndpointAction(callDeviceRoll);
  useEffect(() => callRoll({ params: { eventId } }), [callRoll, eventId]);

  const awaited = call
    ? unansweredDevices(devices, call.askedAt).map(({ displayName }) => t('close.unanswered', { name: displayName }))
    : [say.caveat({ kind: isError ? 'doors_unknown' : 'doors_asked' })];
  const warnings = [...new Set([...awaited, ...caveats.map((caveat) => say.caveat(caveat))])];
  return { warnings, actionLabel: t(warnings.length > 0 ? 'close.anyway' : 'close.action'), intents };
}
