import { useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import { beginSecondFactor, confirmSecondFactor, readSecondFactor, removeSecondFactor } from '@guestlist/domain';
import { safetyTexts } from '@guestlist/messages/account-safety';
import { Button, Code, Group, Modal, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { useState, type ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';
import { Field, FormDialog } from '../kit/form';
import { Awaiting, Help } from '../kit/lines';
import { ConfirmByPassword } from './confirm-by-password';

export function SecondFactor(): ReactElement {
  const t = useTexts(safetyTexts);
  const query = useEndpoint(readSecondFactor, {});
  const begin = useEndpointAction(beginSecondFactor);
  const remove = useEndpointAction(removeSecondFactor);
  const [asking, setAsking] = useState<'turnOn' | 'renew' | 'turnOff'>();
  if (!query.data) return <Awaiting query={query} />;
  const { enabled, recoveryCodesLeft } = query.data;
  return (
    <Stack align="start" maw="44rem">
      {enabled && <Text>{t('factor.on', { count: recoveryCodesLeft })}</Text>}
      <Group gap="xs">
        {(enabled ? (['renew', 'turnOff'] as const) : (['turnOn'] as const)).map((step) => (
          <Button key={step} variant="default" onClick={() => setAsking(step)}>
            {t(`factor.${step}`)}
          </Button>
        ))}
      </Group>
      {asking && (
        <ConfirmByPassword
          title={t('factor.title')}
          action={t(asking === 'turnOff' ? 'factor.turnOff' : 'factor.next')}
          isHarmless={asking !== 'turnOff'}
          onConfirm={(currentPassword) =>
            (asking === 'turnOff' ? remove : begin).mutateAsync({ body: { currentPassword } })
          }
          onClose={() => setAsking(undefined)}
        >
          {t(`factor.${asking}Help`)}
        </ConfirmByPassword>
      )}
      {begin.data && <Enrolment {...begin.data} onClose={begin.reset} />}
    </Stack>
  );
}

function Enrolment({ secret, uri, onClose }: { secret: string; uri: string; onClose: () => void }): ReactElement {
  const t = useTexts(safetyTexts);
  const [code, setCode] = useState('');
  const { mutate, data, error, isPending } = useEndpointAction(confirmSecondFactor);
  if (data) return <RecoveryCodes codes={data.recoveryCodes.join('\n')} onClose={onClose} />;
  return (
    <FormDialog
      title={t('factor.title')}
      action={t('factor.confirm')}
      draft={null}
      isBusy={isPending}
      onSubmit={() => mutate({ body: { code } })}
      onClose={onClose}
    >
      <Text>{t('factor.scan')}</Text>
      <QRCodeSVG value={uri} title={t('factor.picture')} size={200} marginSize={4} />
      <Help>
        {t('factor.key')}{' '}
        <Code bg="var(--wash)" c="var(--ink)">
          {secret.replace(/.{4}\B/g, '$& ')}
        </Code>
      </Help>
      <Field
        label={t('factor.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        data-autofocus
        error={error?.message}
        value={code}
        onChange={setCode}
      />
    </FormDialog>
  );
}

function RecoveryCodes({ codes, onClose }: { codes: string; onClose: () => void }): ReactElement {
  const t = useTexts(safetyTexts);
  return (
    <Modal
      opened
      title={t('recovery.title')}
      closeOnClickOutside={false}
      closeOnEscape={false}
      withCloseButton={false}
      onClose={onClose}
    >
      <Stack>
        <Text>{t('recovery.help')}</Text>
        <Code block bg="var(--wash)" fz="md">
          {codes}
        </Code>
        <Group justify="end" gap="xs">
          <DownloadButton fileName={t('recovery.file')} fetchFile={() => Promise.resolve(new Blob([codes]))}>
            {t('recovery.download')}
          </DownloadButton>
          <Button onClick={onClose}>{t('recovery.kept')}</Button>
        </Group>
      </Stack>
    </Modal>
  );
}
