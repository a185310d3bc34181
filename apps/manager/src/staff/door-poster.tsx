import { useEventState, useTexts } from '@guestlist/client/react';
import type { Link } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { palettes } from '@guestlist/theme';
import { Button, Group } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import styles from './door-poster.module.css';

/** The margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

export function LinkCode({ link, title }: { link: Link; title: string }): ReactElement {
  // Dark on light in either theme: not every camera reads the reverse.
  const { ink, sheet } = palettes.light;
  return (
    <QRCodeSVG
      className={styles.code}
      value={link.url}
      level="M"
      marginSize={QUIET_ZONE}
      fgColor={ink}
      bgColor={sheet}
      title={title}
    />
  );
}

/** The door link's QR code, and the sheet that this page prints as. */
export function DoorPoster({ link }: { link: Link }): ReactElement {
  const t = useTexts(staffTexts);
  const eventName = useEventState((state) => state.setup?.name);
  const code = <LinkCode link={link} title={t('door.code')} />;
  return (
    <Group align="end" gap="xs" w="100%">
      {code}
      <Button variant="default" onClick={() => print()}>
        {t('door.print')}
      </Button>
      {createPortal(
        <div className={styles.poster}>
          <style>{`@media print { body > :not(.${styles.poster}) { display: none } }`}</style>
          <h1>{eventName}</h1>
          {code}
          <p>{t('door.scan')}</p>
          <small>{t('door.staffOnly')}</small>
        </div>,
        document.body,
      )}
    </Group>
  );
}
