import { readNetwork, setNetwork, testNetwork } from '@guestlist/domain';
import type { Router } from '../../core/router';
import { administrationFailure } from '../../core/server/administration-failure';
import type { LiveSettings } from '../../core/server/live-settings';
import type { LocalNetwork } from '../../core/server/local-network';
import { readSaved } from '../../core/server/saved-settings';
import type { Services } from '../../core/services';
import { resultOf, type Finding } from './findings';

const RECENT_MS = 10 * 60_000;

/** A computer always reaches itself, whatever its firewall does to others. Only another device's visit proves the way. */
function tryNetwork(network: LocalNetwork, now: number): Finding['finding'] {
  const { open, candidates } = network.status;
  const chosen = candidates.find((each) => each.chosen) ?? candidates[0];
  if (!open) return 'network_closed';
  if (!chosen) return 'network_none';
  if (!network.isListeningAt(chosen.address)) return 'network_blocked';
  if ((network.lastVisitTo(chosen.address) ?? 0) > now - RECENT_MS) return 'network_works';
  return chosen.virtual ? 'network_virtual' : 'network_unvisited';
}

export function networkRoutes(router: Router, { db, now }: Services, liveSettings: LiveSettings): void {
  const { network } = liveSettings;

  router.serve(readNetwork, async () => {
    await liveSettings.follow();
    return network.status;
  });

  router.serve(setNetwork, async ({ body: { open, address } }) => {
    await liveSettings.follow();
    const { status } = network;
    if (status.fixed && open !== status.open) throw administrationFailure(409, 'setting_fixed');
    if (address && !status.candidates.some((each) => each.address === address)) {
      throw administrationFailure(409, 'address_gone', 'address');
    }
    await liveSettings.save({ network: { open, address: address ?? (await readSaved(db)).network?.address } });
    return network.status;
  });

  router.serve(testNetwork, async ({ language }) => {
    await liveSettings.follow();
    return resultOf({ finding: tryNetwork(network, now()) }, language);
  });
}
