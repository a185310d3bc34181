import type { TestServer } from '@guestlist/server/testing';
import type { Page } from '@playwright/test';
import { expect } from './browser';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const textbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const searchBox = (page: Page) => page.getByRole('searchbox');
export const rows = (page: Page) => page.getByTestId('guest-row').filter({ visible: true });
export const row = (page: Page, name: string) => rows(page).filter({ hasText: name });
export const card = (page: Page) => page.getByTestId('place-card');
export const person = (page: Page, name: string) => page.getByRole('checkbox', { name });

export async function expectCounter(page: Page, label: string, count: number) {
  await expect(page.getByRole('group', { name: new RegExp(`^${label}: ${count}(,|$)`) })).toBeVisible();
}

export async function checkInParty(page: Page, name: string) {
  await row(page, name).click();
  await button(page, 'Check in all').click();
}

/** An empty event with a producer and a receptionist. `path` is its guest list in the app. */
export async function staffedEvent(server: TestServer) {
  const producer = await server.signUp('Helena');
  const eventId = await producer.createEvent({ venue: 'Casa Vetro' });
  return { producer, eventId, receptionist: await producer.hire(eventId, 'Bruno'), path: `/app/events/${eventId}` };
}
