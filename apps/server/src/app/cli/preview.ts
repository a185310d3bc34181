import { readFile, stat } from 'node:fs/promises';
import { eventDetailsSchema, limits } from '@guestlist/domain';
import { describeFailure, describeQuestion, describeWarning } from '@guestlist/messages/sheets';
import * as v from 'valibot';
import { HttpError } from '../../base/http/http-error';
import { messageOf, OperatorError } from '../../base/operator-error';
import { WORKER_MEMORY_MB } from '../../base/workers/job-lines';
import { WorkerPool } from '../../base/workers/worker-pool';
import { sheetCaps } from '../../features/spreadsheets/imports/caps';
import type { importTasks } from '../../features/spreadsheets/imports/tasks';
import { workerScript } from '../worker-script';

async function readBytes(file: string): Promise<Buffer> {
  try {
    if ((await stat(file)).size <= limits.uploadBytes) return await readFile(file);
  } catch (error) {
    throw new OperatorError(`Cannot read ${file} (${messageOf(error)}).`);
  }
  throw new OperatorError(describeFailure({ code: 'file_too_large', limit: limits.uploadBytes / 2 ** 20 }, 'en'));
}

export async function preview(file: string, options: { country: string }): Promise<void> {
  const country = v.safeParse(eventDetailsSchema.entries.country, options.country);
  if (!country.success) throw new OperatorError('--country takes a two-letter code, such as BR or US.');
  const bytes = await readBytes(file);
  const workers = new WorkerPool(workerScript, WORKER_MEMORY_MB.large);
  try {
    // The command has no account, so there is nothing to recall or to remember.
    const {
      recalled: _recalled,
      remember: _remember,
      ...reading
    } = await workers.runner<typeof importTasks>(sheetCaps)('read', { bytes, country: country.output });
    const warnings = reading.warnings.map((warning) => ({ ...warning, message: describeWarning(warning, 'en') }));
    const questions = reading.questions.map((question) => ({ ...question, message: describeQuestion(question, 'en') }));
    // A reader such as `head` closes the pipe once it has had enough.
    process.stdout.on('error', ({ code }: NodeJS.ErrnoException) => (process.exitCode = code === 'EPIPE' ? 0 : 1));
    console.log(JSON.stringify({ ...reading, questions, warnings }, undefined, 2));
  } catch (error) {
    throw error instanceof HttpError ? new OperatorError(error.message) : error;
  } finally {
    await workers.close();
  }
}
