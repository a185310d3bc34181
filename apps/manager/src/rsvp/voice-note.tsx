import { useEndpointAction, useTexts } from '@guestlist/client/react';
import { useEventParams } from '@guestlist/client/react/rsvp';
import { readVoiceNote } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button } from '@mantine/core';
import { Play } from 'lucide-react';
import { useCallback, type ReactElement } from 'react';
import { Problem } from '../kit/states';

export function VoiceNote({ replyId }: { replyId: string }): ReactElement {
  const t = useTexts(rsvpTexts);
  const params = { ...useEventParams(), replyId };
  const { data, error, isPending, mutate } = useEndpointAction(readVoiceNote);
  const load = useCallback(
    (player: HTMLAudioElement | null) => {
      if (!player || !data) return undefined;
      const url = (player.src = URL.createObjectURL(data));
      return () => URL.revokeObjectURL(url);
    },
    [data],
  );
  if (data) return <audio ref={load} controls autoPlay aria-label={t('inbox.form.audio')} />;
  return (
    <div>
      <Button variant="default" leftSection={<Play size={16} />} loading={isPending} onClick={() => mutate({ params })}>
        {t('inbox.listen')}
      </Button>
      <Problem message={error?.message} />
    </div>
  );
}
