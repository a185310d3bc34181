import { caveatsOf, doubtsIn, reportOf, type Doors } from '@guestlist/domain';
import { contentTypes } from '@guestlist/sheets';
import type { WrittenFile } from '../../base/workers/written-file';
import { unpackList, type PackedList } from '../../core/list/packed-list';
import { composeDocument, type DocumentOrder } from './compose-document';
import { writeWorkbook } from './workbook';

export interface Snapshot {
  list: PackedList;
  doors: Doors;
  /** Whether the event's start has passed. */
  started: boolean;
}

export const reportTasks = {
  /** As bytes, because copying or serialising a large report would hold up the door. */
  async report(input: Snapshot): Promise<WrittenFile> {
    const list = await unpackList(input.list);
    const caveats = caveatsOf(input.doors, doubtsIn(list));
    const json = JSON.stringify({ provisional: caveats.length > 0, caveats, ...reportOf(list, input) });
    return { bytes: new TextEncoder().encode(json), contentType: 'application/json; charset=utf-8' };
  },

  async document({ order, ...input }: Snapshot & { order: DocumentOrder }): Promise<WrittenFile> {
    const list = await unpackList(input.list);
    const document = composeDocument(list, order, () => caveatsOf(input.doors, doubtsIn(list)));
    if (order.format === 'xlsx') return { bytes: await writeWorkbook(document), contentType: contentTypes.xlsx };
    // Loaded here, so that a worker started for an import does not wait for it.
    const { writePdf } = await import('./pdf/write-pdf');
    return { bytes: await writePdf(document), contentType: 'application/pdf' };
  },
};
