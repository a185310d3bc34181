import type { DoorDevice, Heads, Language, PersonLine } from '@guestlist/domain';
import { liveTexts } from '../texts/live';
import { translator } from '../translator';
import { joined, type Wording } from './wording';

const NAMES_IN_A_NOTICE = 3;

export function headsText({ used, contracted }: Heads, language: Language): string {
  if (contracted === undefined) return used.toLocaleString(language);
  return translator(liveTexts, language)('headsOf', { used, contracted });
}

export function marksText({ vip, origin, deleted }: PersonLine, { t, term }: Wording): string {
  return joined(
    vip && term('property.vip'),
    origin === 'walk_in' && term('origin.walk_in'),
    deleted && t('mark.deleted'),
  );
}

/** Enough to tell someone from a namesake. */
export function whoText(line: PersonLine, say: Wording): string {
  const arrival = line.attended ? joined(say.arrival(line), line.servedBy) : say.term('status.not_arrived');
  return joined(say.company(line), say.table(line.table), arrival);
}

export interface DeviceWording {
  standing: string;
  tone: 'good' | 'caution' | 'danger' | 'faded';
  detail: string;
}

export function deviceWording(device: DoorDevice, say: Wording): DeviceWording {
  const t = translator(liveTexts, say.language);
  const detail = joined(
    t('device.heard', { time: say.time(device.heardAt) }),
    t('device.waiting', { count: device.waiting }),
  );
  if (device.state !== 'on_shift') return { standing: t(`device.${device.state}`), tone: 'faded', detail };
  const readiness = t(device.readyOffline ? 'device.ready' : 'device.notReady');
  if (device.silent) return { standing: joined(t('device.silent'), readiness), tone: 'danger', detail };
  return { standing: readiness, tone: device.readyOffline ? 'good' : 'caution', detail };
}

/** One notice for VIPs and walk-ins who arrived together. */
export function arrivalNotice(arrivals: readonly PersonLine[], say: Wording): string {
  const t = translator(liveTexts, say.language);
  const whereabouts = ({ host, table, entrance }: PersonLine): string =>
    joined(host && t('notice.guestOf', { host }), table && say.table(table), entrance);
  function part(kind: 'vip' | 'walkIn', lines: PersonLine[]): string | undefined {
    if (lines.length === 0) return undefined;
    // An unnamed seat that follows someone of its party is only counted.
    const told = lines
      .filter(({ name, partyId }, at) => name !== undefined || partyId !== lines[at - 1]?.partyId)
      .slice(0, NAMES_IN_A_NOTICE);
    const names = told
      .map((line, at) => {
        const where = whereabouts(line);
        const next = told[at + 1];
        return where && where !== (next && whereabouts(next)) ? `${say.name(line)} (${where})` : say.name(line);
      })
      .join(', ');
    const count = lines.length - told.length;
    return t(`notice.${kind}`, { names: count > 0 ? t('notice.more', { names, count }) : names });
  }
  const vips = arrivals.filter(({ origin }) => origin !== 'walk_in');
  const walkIns = arrivals.filter(({ origin }) => origin === 'walk_in');
  return joined(part('vip', vips), part('walkIn', walkIns));
}
