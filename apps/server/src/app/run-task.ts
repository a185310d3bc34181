import { reportTasks } from '../features/reports/tasks';
import { exportTasks } from '../features/spreadsheets/exports/tasks';
import { forgetLastFile, importTasks } from '../features/spreadsheets/imports/tasks';

/** Everything that opens or writes a file, or walks a whole list. It runs in a worker, so the door never waits for it. */
const tasks = { ...importTasks, ...exportTasks, ...reportTasks };
export type Tasks = typeof tasks;

export default function runTask({ name, input }: { name: keyof Tasks; input: never }): Promise<unknown> {
  if (!(name in importTasks)) forgetLastFile();
  return tasks[name](input);
}
