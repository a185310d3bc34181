import { useDraft, useEventState, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { instantOfWallTime, wallTime, type EventChanges, type EventList, type Setup } from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { shareTexts } from '@guestlist/messages/share-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Checkbox, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { dateAndTime } from '../events/event-time';
import { Field, Form, Unsaved } from '../kit/form';
import { useSubmit } from '../kit/use-submit';

const setupOf = (list: EventList): Setup => list.setup;

export function ClientLimits(): ReactElement {
  const t = useTexts(shareTexts);
  const hostWord = useTexts(hostTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const submit = useSubmit();
  const {
    clientClosesAt,
    clientHeadCap,
    clientSeesArrivals = false,
    clientSeesPlan = false,
    startsAt,
    timeZone,
  } = useFromList(setupOf);
  const total = useEventState((state) => state.counts.total);
  const draft = useDraft('client-limits', {
    closes: clientClosesAt === undefined ? '' : wallTime(clientClosesAt, timeZone),
    cap: String(clientHeadCap ?? ''),
    clientSeesArrivals,
    clientSeesPlan,
  });
  const typed = draft.changes;
  const [problems, setProblems] = useState<typeof typed>({});
  const start = dateAndTime(startsAt, timeZone, language);

  async function save(form: HTMLFormElement): Promise<void> {
    const changes: EventChanges = {};
    const found: typeof typed = {};
    if (typed.closes !== undefined)
      changes.clientClosesAt = typed.closes ? instantOfWallTime(typed.closes, timeZone) : null;
    if (typed.cap !== undefined) changes.clientHeadCap = typed.cap.trim() ? Number(typed.cap) : null;
    if (typed.clientSeesArrivals !== undefined) changes.clientSeesArrivals = typed.clientSeesArrivals;
    if (typed.clientSeesPlan !== undefined) changes.clientSeesPlan = typed.clientSeesPlan;
    // A date typed only in part has the same empty value as none.
    if (!form.checkValidity() || !((changes.clientClosesAt ?? 0) >= 0)) found.closes = t('closesBad');
    else if ((changes.clientClosesAt ?? 0) > startsAt) found.closes = t('closesLate');
    if (!/^\s*\d{0,9}\s*$/.test(typed.cap ?? '')) found.cap = t('capBad');
    setProblems(found);
    if (found.closes || found.cap || Object.keys(changes).length === 0) return;
    if (await submit([{ kind: 'event.edit', changes }], t('saved'))) draft.discard();
  }

  return (
    <Form onSubmit={save}>
      <Field
        type="datetime-local"
        label={t('closes')}
        description={t('closesHelp', { start })}
        error={problems.closes}
        value={draft.values.closes}
        onChange={(closes) => draft.set({ closes })}
      />
      <Field
        inputMode="numeric"
        label={t('cap')}
        description={t('capHelp', { people: word('people', { count: total }) })}
        error={problems.cap}
        value={draft.values.cap}
        onChange={(cap) => draft.set({ cap })}
      />
      <Checkbox
        label={hostWord('seesArrivals')}
        description={hostWord('seesArrivalsHelp')}
        checked={draft.values.clientSeesArrivals}
        onChange={({ target }) => draft.set({ clientSeesArrivals: target.checked })}
      />
      <Checkbox
        label={t('seesPlan')}
        description={t('seesPlanHelp')}
        checked={draft.values.clientSeesPlan}
        onChange={({ target }) => draft.set({ clientSeesPlan: target.checked })}
      />
      <Group>
        <Button variant="default" type="submit">
          {t('save')}
        </Button>
        <Unsaved draft={draft} />
      </Group>
    </Form>
  );
}
