import type { ReadingFailure } from '@guestlist/domain';
import { Unreadable } from './files/grid';
import { openFile } from './files/read-grids';
import { readList, type ReadOptions } from './read-list';

type Refusal = { ok: false; failure: ReadingFailure };
export type ReadResult = ({ ok: true } & ReturnType<typeof readList>) | Refusal;

/** A file that was parsed once, to be read again after each correction. */
export interface OpenedList {
  read(options: ReadOptions): ReadResult;
}

/** Opens a workbook, a delimited file or pasted text. The same bytes and options always give the same reading. */
export async function openGuestList(bytes: Uint8Array): Promise<OpenedList> {
  const file = await openFile(bytes).catch(refusal);
  return {
    read(options) {
      if ('failure' in file) return file;
      try {
        return { ok: true, ...readList(file, options) };
      } catch (error) {
        return refusal(error);
      }
    },
  };
}

export async function readGuestList(bytes: Uint8Array, options: ReadOptions): Promise<ReadResult> {
  return (await openGuestList(bytes)).read(options);
}

function refusal(error: unknown): Refusal {
  if (error instanceof Unreadable) return { ok: false, failure: error.failure };
  throw error;
}
