import { useClient, useDraft, useEndpoint, useEndpointAction, useTexts } from '@guestlist/client/react';
import {
  downloadBackup,
  listBackups,
  makeBackup,
  setSecondFolder,
  uploadBackup,
  type Backups,
  type ShelvedBackup,
} from '@guestlist/domain';
import { administrationErrors } from '@guestlist/messages/administration-errors';
import { backupTexts } from '@guestlist/messages/backups';
import { Button, FileButton, Group, Stack } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { DownloadButton } from '../kit/download-button';
import { Field, Form, Unsaved } from '../kit/form';
import { Awaiting, Help, Line, LineButton, Lines } from '../kit/lines';
import { Section } from '../kit/page';
import { Problem } from '../kit/states';
import { toast } from '../kit/toast';
import { useMoment } from '../kit/use-moment';
import { BACKUP_TIMEOUT_MS as timeoutMs, RestoreQuestion } from './restore-question';
import styles from './server.module.css';
import { Good } from './verdict';

export function BackupsSection(): ReactElement {
  const t = useTexts(backupTexts);
  const query = useEndpoint(listBackups, { timeoutMs });
  return (
    <Section title={t('title')} hint={t('help')}>
      {query.data ? (
        <Stack align="start" maw="44rem">
          <Latest {...query.data} />
          {query.data.automatic && <SecondFolderForm {...query.data} />}
          <Restorable {...query.data} />
        </Stack>
      ) : (
        <Awaiting query={query} />
      )}
    </Section>
  );
}

function Latest({ automatic, folder, backups: [newest], downloadedAt }: Backups): ReactElement {
  const t = useTexts(backupTexts);
  const why = useTexts(administrationErrors);
  const moment = useMoment();
  const client = useClient();
  const make = useEndpointAction(makeBackup);
  const [today] = useState(() => new Date().toISOString().slice(0, 10));
  const lastAt = Math.max(newest?.at ?? 0, downloadedAt ?? 0);
  return (
    <>
      <div className={styles.finding}>
        <b className="serif">{lastAt > 0 ? t('last', { when: moment(lastAt) }) : t('none')}</b>
        <Help>{automatic ? t('automatic', { folder }) : why('backups_elsewhere')}</Help>
        {downloadedAt && <Help>{t('downloaded', { when: moment(downloadedAt) })}</Help>}
      </div>
      <Group gap="xs">
        {automatic && (
          <Button
            variant="default"
            loading={make.isPending}
            onClick={() => make.mutate({ timeoutMs }, { onSuccess: () => toast(t('made')) })}
          >
            {t('make')}
          </Button>
        )}
        <DownloadButton
          fileName={`guestlist-${today}.backup.gz`}
          fetchFile={() => client.call(downloadBackup, { timeoutMs })}
        >
          {t('download')}
        </DownloadButton>
      </Group>
      <Problem message={make.error?.message} />
    </>
  );
}

function SecondFolderForm({ second }: Backups): ReactElement {
  const t = useTexts(backupTexts);
  const moment = useMoment();
  const draft = useDraft('second-folder', { folder: second?.folder ?? '' });
  const save = useEndpointAction(setSecondFolder);
  function onSuccess(): void {
    draft.discard();
    toast(t('second.saved'));
  }
  return (
    <Form onSubmit={() => save.mutate({ body: draft.values, timeoutMs }, { onSuccess })}>
      <Field
        label={t('second.label')}
        description={t('second.help')}
        error={save.error?.message ?? second?.problem}
        value={draft.values.folder}
        onChange={(folder) => draft.set({ folder })}
      />
      <Group gap="xs">
        <Button variant="default" type="submit" loading={save.isPending}>
          {t('second.save')}
        </Button>
        <Unsaved draft={draft} />
        {!draft.isDirty && second?.newestAt && <Good>{t('second.newest', { when: moment(second.newestAt) })}</Good>}
      </Group>
    </Form>
  );
}

function Restorable({ backups }: Backups): ReactElement {
  const t = useTexts(backupTexts);
  const moment = useMoment();
  const upload = useEndpointAction(uploadBackup);
  const [chosen, setChosen] = useState<ShelvedBackup>();
  const forgetFile = useRef<() => void>(null);
  function onFile(body: File | null): void {
    if (body) upload.mutate({ body, timeoutMs }, { onSuccess: setChosen });
    // Or choosing the same file again would do nothing.
    forgetFile.current?.();
  }
  return (
    <>
      {backups.length > 0 && (
        <Lines>
          {backups.map((backup) => (
            <Line key={backup.reason + backup.name} name={moment(backup.at)} details={[t(`reason.${backup.reason}`)]}>
              <LineButton label={t('restoreOne', { when: moment(backup.at) })} onClick={() => setChosen(backup)}>
                {t('restore')}
              </LineButton>
            </Line>
          ))}
        </Lines>
      )}
      <FileButton resetRef={forgetFile} onChange={onFile}>
        {(button) => (
          <Button variant="default" loading={upload.isPending} {...button}>
            {t('fromFile')}
          </Button>
        )}
      </FileButton>
      <Problem message={upload.error?.message} />
      {chosen && <RestoreQuestion backup={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
