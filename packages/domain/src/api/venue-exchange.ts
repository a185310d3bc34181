// What a laptop asks of its home. Both run one release, so only the greeting has to stay the same between releases.
import * as v from 'valibot';
import { changesSchema } from '../list/changes';
import { doorStaff } from '../model/roles';
import { countSchema, idSchema, nameSchema } from '../model/values';
import { operationSchema } from '../operations/operation';
import { outcomeSchema } from '../operations/outcome';
import { secretSchema } from './accounts';
import { endpoint } from './endpoint';
import { deviceReportSchema } from './sync';

const versionSchema = v.pipe(countSchema, v.maxValue(2 ** 31 - 1));
const commitSchema = v.object({ version: versionSchema, mark: v.pipe(v.string(), v.hexadecimal(), v.maxLength(32)) });
/** One commit in home's history. */
export type Commit = v.InferOutput<typeof commitSchema>;

const laptopPassSchema = v.object({
  /** The venue link's. */
  secret: secretSchema,
  /** From the first greeting. It names the event once the link is gone. */
  receipt: v.optional(secretSchema),
  release: v.pipe(v.string(), v.regex(/^[\w.+-]{1,60}$/)),
});
export type LaptopPass = v.InferOutput<typeof laptopPassSchema>;
const pass = laptopPassSchema.entries;

const authorSchema = v.object({ id: idSchema, displayName: nameSchema, role: v.picklist(doorStaff) });
export type VenueAuthor = v.InferOutput<typeof authorSchema>;
const workSchema = v.array(v.object({ author: authorSchema, operation: v.unknown() }));

/** The latest of home's commits that the laptop knows of. If home has lost it, the answer is 409 `home_restored`. */
const seen = v.optional(commitSchema);

export const greetHome = endpoint({
  method: 'POST',
  path: '/venue/greeting',
  summary: 'Between servers: a laptop says where it stands, and learns whether its link does',
  access: 'anyone',
  body: v.object({ ...pass, device: v.optional(deviceReportSchema) }),
  response: v.object({
    access: v.picklist(['open', 'ended', 'deleted', 'unknown']),
    release: v.string(),
    now: v.number(),
    /** While access is `open`. */
    event: v.optional(
      v.object({ id: v.string(), receipt: v.string(), head: commitSchema, doorSecret: v.optional(v.string()) }),
    ),
  }),
});

export const forwardWork = endpoint({
  method: 'POST',
  path: '/venue/operations',
  summary: "Between servers: apply a laptop's operations, each as its author",
  access: 'anyone',
  body: v.object({ ...pass, seen, work: workSchema }),
  response: v.object({ outcomes: v.array(outcomeSchema), head: commitSchema }),
});

const returnedSchema = v.object({
  author: authorSchema,
  operation: operationSchema,
  replaced: v.array(v.unknown()),
  homeVersion: v.number(),
});
/** An operation that came from the venue, as home's log has it. */
export type ReturnedWork = v.InferOutput<typeof returnedSchema>;

export const pullFromHome = endpoint({
  method: 'POST',
  path: '/venue/changes',
  summary: "Between servers: a producer's pull, for a laptop",
  access: 'anyone',
  body: v.object({
    ...pass,
    seen,
    since: v.optional(v.pipe(v.string(), v.maxLength(200))),
    /** How many of the venue's operations the laptop knows home to have applied after a version. */
    known: v.optional(v.object({ after: versionSchema, operations: countSchema })),
  }),
  response: v.object({
    changes: changesSchema,
    head: commitSchema,
    /** On the last page: those operations, unless the laptop knows them all. A laptop that was restored does not. */
    returned: v.array(returnedSchema),
    /** On the last page: the pictures that the setup names. */
    pictures: v.array(v.object({ id: v.string(), type: v.string(), width: v.number(), height: v.number() })),
  }),
});

export const handInFromVenue = endpoint({
  method: 'POST',
  path: '/venue/hand-ins',
  summary: "Between servers: leave a laptop's operations for the producer to accept",
  access: 'anyone',
  body: v.object({ ...pass, work: workSchema }),
});
