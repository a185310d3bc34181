import { useDoorDevices, useTexts, useWording } from '@guestlist/client/react';
import { deviceWording } from '@guestlist/messages/documents';
import { liveTexts } from '@guestlist/messages/live';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../kit/page';
import styles from './live.module.css';

export function DoorDevices(): ReactElement {
  const t = useTexts(liveTexts);
  const say = useWording();
  const { devices, status } = useDoorDevices();
  const isEmpty = status === 'current' && devices.length === 0;
  return (
    <Section title={t('devices')} hint={status === 'stale' ? t('devicesUnknown') : isEmpty && t('noDevices')}>
      <ul className={styles.lines}>
        {devices.map((device) => {
          const { standing, tone, detail } = deviceWording(device, say);
          return (
            <li key={device.userId + device.deviceId}>
              <div>
                <span className="serif">{device.displayName}</span>
                <small>{detail}</small>
              </div>
              <Text span size="sm" fw={600} c={`var(--${tone})`}>
                {standing}
              </Text>
            </li>
          );
        })}
      </ul>
    </Section>
  );
}
