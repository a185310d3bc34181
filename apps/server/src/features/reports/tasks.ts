import { caveatsOf, doubtsIn, isDocumentName, reportOf, type Doors } from '@guestlist/domain';
import { contentTypes } from '@guestlist/sheets';
import type { WrittenFile } from '../../base/workers/written-file';
import { unpackList, type PackedList } from '../../core/list/packed-list';
import { composeDocument, type DocumentOrder } from './compose-document';
import type { CoverPictures } from './pdf/cover';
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

  async document({
    order,
    pictures,
    ...input
  }: Snapshot & { order: DocumentOrder; pictures?: CoverPictures & { plan?: Uint8Array } }): Promise<WrittenFile> {
    const list = await unpackList(input.list);
    const { name } = order;
    // The writers of PDFs are loaded here, so that a worker started for an import does not wait for them.
    if (!isDocumentName(name)) {
      const { writeStationery } = await import('./stationery/write-stationery');
      return { bytes: await writeStationery(name, list, order, pictures?.plan), contentType: 'application/pdf' };
    }
    const document = composeDocument(name, list, order, () => caveatsOf(input.doors, doubtsIn(list)));
    if (order.format === 'xlsx') return { bytes: await writeWorkbook(document), contentType: contentTypes.xlsx };
    const { writePdf } = await import('./pdf/write-pdf');
    return { bytes: await writePdf(document, pictures), contentType: 'application/pdf' };
  },
};
