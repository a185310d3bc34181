import { randomUUID } from 'node:crypto';
import { EventContext, OccasionProvider, useEvent, useEventState, useOccasions } from '@guestlist/client/react';
import { checkInIntents, inviteIntents } from '@guestlist/domain';
import { startTestServer } from '@guestlist/server/testing';
import { createElement } from 'react';
import { create } from 'react-test-renderer';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startDevice, until } from '../support/device';

const server = await startTestServer();
afterAll(() => server.stop());

test("a screen below the provider follows that occasion's list, and its work goes there", async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const [ana, bia] = await Promise.all(['Ana', 'Bia', 'Caio'].map((name) => producer.addGuest(eventId, name)));
  const occasionId = randomUUID();
  await producer.apply(eventId, [
    { kind: 'occasion.add', occasion: { id: occasionId, name: 'Dinner', startsAt: Date.now() } },
    ...inviteIntents(occasionId, [ana.id, bia.id], true),
  ]);
  const whole = (await startDevice(producer)).event(eventId);
  onTestFinished(whole.watch());
  await until(whole, ({ complete }) => complete);

  const rendered = vi.fn<(seen: object) => void>();
  const seen = () => rendered.mock.lastCall?.[0];
  function Screen() {
    rendered({ event: useEvent(), counts: useEventState(({ counts }) => counts), ...useOccasions() });
    return null;
  }
  create(
    createElement(
      EventContext,
      { value: whole },
      createElement(OccasionProvider, { occasionId }, createElement(Screen)),
    ),
  );
  await vi.waitFor(() => expect(seen()?.counts).toMatchObject({ total: 2 }));
  expect([seen().shownId, seen().occasions.map(({ id }) => id)]).toEqual([occasionId, [occasionId, undefined]]);

  await seen().event.submit(checkInIntents([{ id: ana.id, entries: [] }]));
  await producer.checkIn(eventId, bia.id, { occasionId });
  await seen().event.sync();
  await vi.waitFor(() => expect(seen().counts).toMatchObject({ present: 2 }));
  expect(await producer.must('GET', `/events/${eventId}/counts?occasion=${occasionId}`)).toMatchObject({ present: 2 });
  expect(whole.state.getState().counts).toMatchObject({ total: 3, present: 0 });
});
