import * as v from 'valibot';
import { doorStaff, producers } from '../model/roles';
import { countSchema, idSchema } from '../model/values';
import { secretSchema } from './accounts';
import { endpoint } from './endpoint';

export const DEVICE_REPORTS_EVERY_MS = 15_000;
/** A laptop that carries the event to a venue is one of its home's door devices, under this `userId`. */
export const LAPTOP_USER_ID = '00000000-0000-4000-8000-000000000000';

export const deviceReportSchema = v.object({
  deviceId: idSchema,
  /** The whole list is in its storage. */
  readyOffline: v.boolean(),
  /** Operations that it has yet to deliver. */
  waiting: v.pipe(countSchema, v.maxValue(1_000_000)),
  state: v.picklist(['on_shift', 'ended_shift']),
});
export type DeviceReport = v.InferOutput<typeof deviceReportSchema>;

export const doorDeviceSchema = v.object({
  ...deviceReportSchema.entries,
  userId: v.string(),
  displayName: v.string(),
  state: v.picklist(['on_shift', 'ended_shift', 'written_off']),
  heardAt: v.number(),
  /** On shift, and three reports overdue. */
  silent: v.boolean(),
  /** On shift, and with work waiting or silent. The silence of the reader's own device does not count. */
  mayHoldWork: v.boolean(),
});
export type DoorDevice = v.InferOutput<typeof doorDeviceSchema>;

export const reportDevice = endpoint({
  method: 'POST',
  path: '/events/:eventId/devices',
  summary: 'Say where this door device stands',
  access: doorStaff,
  body: deviceReportSchema,
});

export const listDevices = endpoint({
  method: 'GET',
  path: '/events/:eventId/devices',
  summary: 'Each door device, as last heard from',
  access: producers,
  response: v.object({ now: v.number(), devices: v.array(doorDeviceSchema) }),
});

export const callDeviceRoll = endpoint({
  method: 'POST',
  path: '/events/:eventId/devices/roll-call',
  summary: 'Ask the door devices to report now. Those whose `heardAt` reaches `askedAt` have answered',
  access: producers,
  response: v.object({ askedAt: v.number() }),
});

export const writeOffDevice = endpoint({
  method: 'POST',
  path: '/events/:eventId/devices/:deviceId/users/:userId/write-off',
  summary: 'Stop waiting for a lost device. If it is heard from again, it is back on shift',
  access: producers,
});

export const handIn = endpoint({
  method: 'POST',
  path: '/hand-ins',
  summary: "Leave operations for the producer to accept, for 30 days after the author's access ended",
  access: 'anyone',
  body: v.object({
    /** The `receipt` that came with the list. */
    secret: secretSchema,
    operations: v.array(v.unknown()),
    device: v.optional(deviceReportSchema),
  }),
});

export const heldWorkSchema = v.object({
  userId: v.string(),
  displayName: v.string(),
  operations: v.number(),
  checkIns: v.number(),
  walkIns: v.number(),
  /** The door times of the first and the last operation. */
  from: v.number(),
  to: v.number(),
  /** Sent back with the decision, so that it covers nothing handed in since. */
  upTo: v.number(),
});
export type HeldWork = v.InferOutput<typeof heldWorkSchema>;

export const listHandIns = endpoint({
  method: 'GET',
  path: '/events/:eventId/hand-ins',
  summary: 'Work that was handed in and awaits a decision, by author',
  access: producers,
  response: v.object({ handIns: v.array(heldWorkSchema) }),
});

export const decideHandIn = endpoint({
  method: 'POST',
  path: '/events/:eventId/hand-ins/:userId',
  summary: "Accept someone's handed-in work, with a receptionist's rights and its own door times, or reject it",
  access: producers,
  body: v.object({ decision: v.picklist(['accept', 'reject']), upTo: v.pipe(countSchema, v.maxValue(2 ** 31 - 1)) }),
  /** `waiting` name someone who is not on the list, and stay held. */
  response: v.object({ applied: v.number(), refused: v.number(), waiting: v.number() }),
});
