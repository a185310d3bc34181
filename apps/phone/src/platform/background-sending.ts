import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { start, useConnection } from '../shell/connection';

const TASK = 'send-unsent-work';

async function sendUnsentWork(): Promise<BackgroundTaskResult> {
  if (!useConnection.getState().client) await start();
  const { client } = useConnection.getState();
  if (!client?.session.state.getState().user) return BackgroundTaskResult.Success;
  for (const eventId of (await client.unsentWork()).keys()) await client.event(eventId).resume();
  return (await client.unsentWork()).size === 0 ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
}

/** Has the system wake a pocketed phone now and then, when it has a network, to send what it still holds. */
export function sendInBackground(): void {
  defineTask(TASK, sendUnsentWork);
  // Where the user forbids background work, it goes out when the app is next opened.
  registerTaskAsync(TASK, { minimumInterval: 15 }).catch(() => undefined);
}
