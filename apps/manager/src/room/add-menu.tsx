import { useClient, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { uploadPicture } from '@guestlist/domain';
import type { Room } from '@guestlist/domain/room';
import { planTexts } from '@guestlist/messages/floor-plan';
import { roomTexts } from '@guestlist/messages/room';
import { Button, Menu } from '@mantine/core';
import { useFileDialog } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { complain } from '../kit/toast';
import { addingFixture, addingPicture, addingTable, clearing, fixtureSizes, type ChangePlan } from './plan-edits';
import { useSight } from './use-sight';

const UPLOAD_TIMEOUT_MS = 120_000;
const KINDS = Object.keys(fixtureSizes) as (keyof typeof fixtureSizes)[];

interface Props {
  room: Room;
  change: ChangePlan;
  onSelect: (id: string) => void;
}

export function AddMenu({ room, change, onSelect }: Props): ReactElement {
  const t = useTexts(planTexts);
  const word = useTexts(roomTexts);
  const client = useClient();
  const { eventId } = useEvent();
  const { middle } = useSight();
  const hasPlan = useEventState((state) => state.setup?.plan !== undefined);
  const picture = room.fixtures.find(({ kind }) => kind === 'picture');
  const upload = useMutation({
    networkMode: 'always',
    mutationFn: (body: File) =>
      client.call(uploadPicture, { params: { eventId }, query: { use: 'plan' }, body, timeoutMs: UPLOAD_TIMEOUT_MS }),
    onSuccess: (stored) => change((list) => addingPicture(list, client.platform.newId(), stored), t('pictureAdded')),
    onError: ({ message }) => complain(message),
  });
  const files = useFileDialog({
    accept: 'image/jpeg,image/png,image/webp',
    multiple: false,
    resetOnOpen: true,
    onChange: (chosen) => chosen?.[0] && upload.mutate(chosen[0]),
  });
  return (
    <Menu position="bottom-start">
      <Menu.Target>
        <Button variant="default" loading={upload.isPending} rightSection={<ChevronDown size={16} />}>
          {t('add')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {[false, true].map((long) => (
          <Menu.Item key={String(long)} onClick={() => void change((list) => addingTable(list, long, middle()))}>
            {t(long ? 'longTable' : 'roundTable')}
          </Menu.Item>
        ))}
        {KINDS.map((kind) => (
          <Menu.Item
            key={kind}
            onClick={() => void change((list) => addingFixture(list, client.platform.newId(), kind, middle()))}
          >
            {word(`fixture.${kind}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item onClick={files.open}>{t(picture ? 'replacePicture' : 'addPicture')}</Menu.Item>
        {picture && <Menu.Item onClick={() => onSelect(picture.id)}>{t('adjustPicture')}</Menu.Item>}
        {hasPlan && (
          <>
            <Menu.Divider />
            <Menu.Item c="var(--danger)" onClick={() => void change(clearing, t('cleared'))}>
              {t('clear')}
            </Menu.Item>
          </>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
