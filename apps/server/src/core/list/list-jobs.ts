import type { JobLines } from '../../base/workers/job-lines';
import type { Caps, RunTask, TaskSet } from '../../base/workers/worker-pool';
import type { Db } from '../../base/database/tables';

/** A job is large from about a second's work. */
const LARGE = { people: 5000, fileBytes: 200_000 };

/** One feature's jobs on files, each put in the line that the size of its list and its file calls for. */
export class ListJobs<Tasks extends TaskSet> {
  constructor(
    private readonly db: Db,
    private readonly lines: JobLines,
    private readonly caps: Caps,
  ) {}

  async do<Result>(eventId: string, work: (run: RunTask<Tasks>) => Promise<Result>, fileBytes = 0): Promise<Result> {
    const isLarge = fileBytes > LARGE.fileBytes || (await this.peopleIn(eventId)) > LARGE.people;
    return this.lines.do({ eventId, isLarge, caps: this.caps, work });
  }

  /** For a task that reads no list. */
  readonly runSmall: RunTask<Tasks> = (name, input) =>
    this.lines.do({ eventId: '', isLarge: false, caps: this.caps, work: (run: RunTask<Tasks>) => run(name, input) });

  async peopleIn(eventId: string): Promise<number> {
    const event = await this.db.selectFrom('events').select('counts').where('id', '=', eventId).executeTakeFirst();
    return event?.counts.total ?? 0;
  }
}
