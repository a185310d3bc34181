import { useDoorDevices, useTexts, useWording } from '@guestlist/client/react';
import { deviceWording } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../kit/page';
import { useShowMore } from '../kit/use-show-more';
import styles from './live.module.css';

const FEW_DEVICES = 5;

export function DoorDevices(): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const { devices, status } = useDoorDevices();
  const isEmpty = status === 'current' && devices.length === 0;
  const lines = devices.map((device) => ({ device, ...deviceWording(device, say) }));
  // Among many doors, the one in trouble must not be below the fold.
  const troubled = lines.filter(({ device, tone }) => device.mayHoldWork || tone === 'caution');
  const sound = lines.filter((line) => !troubled.includes(line));
  const { shown, more } = useShowMore(sound.length, FEW_DEVICES);
  return (
    <Section title={t('devices')} hint={status === 'stale' ? t('devicesUnknown') : isEmpty && t('noDevices')}>
      <ul className={styles.lines}>
        {[...troubled, ...sound.slice(0, shown)].map(({ device, standing, tone, detail }) => (
          <li key={device.userId + device.deviceId}>
            <div>
              <span className="serif">{device.displayName}</span>
              <small>{detail}</small>
            </div>
            <Text span size="sm" fw={600} c={`var(--${tone})`}>
              {standing}
            </Text>
          </li>
        ))}
      </ul>
      {more}
    </Section>
  );
}
