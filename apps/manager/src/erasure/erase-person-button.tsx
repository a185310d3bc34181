import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import { erasePerson, type Person } from '@guestlist/domain';
import { erasureTexts } from '@guestlist/messages/erasure';
import { Button } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Help } from '../kit/lines';

export function ErasePersonButton({ person }: { person: Person }): ReactElement | null {
  const t = useTexts(erasureTexts);
  const client = useClient();
  const queries = useQueryClient();
  const { eventId } = useEvent();
  const [isAsking, setAsking] = useState(false);
  if (person.erased)
    return (
      <div role="status">
        <Help>{t('done')}</Help>
      </div>
    );
  if (person.name === undefined) return null;

  async function erase(): Promise<void> {
    await client.call(erasePerson, { params: { eventId, personId: person.id } });
    void queries.resetQueries();
  }

  return (
    <>
      <Button size="compact-sm" variant="subtle" color="red" onClick={() => setAsking(true)}>
        {t('erase')}
      </Button>
      {isAsking && (
        <Confirm title={t('erase')} action={t('eraseForGood')} onConfirm={erase} onClose={() => setAsking(false)}>
          {t('personWarning', { name: person.name })} {t('copies')}
        </Confirm>
      )}
    </>
  );
}
