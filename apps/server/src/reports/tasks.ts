import { caveatsOf, reportOf, unreviewedLookAlikes, type Doors, type EventList } from '@guestlist/domain';
import { contentTypes } from '@guestlist/sheets';
import { composeDocument, type DocumentOrder } from './compose-document';
import { writeWorkbook } from './workbook';

interface Written {
  bytes: Uint8Array;
  contentType: string;
}

/** As bytes, because copying or serialising a large report would hold up the door. */
export function writeReport(list: EventList, doors: Doors): Written {
  const caveats = caveatsOf(doors, unreviewedLookAlikes(list));
  const json = JSON.stringify({ provisional: caveats.length > 0, caveats, ...reportOf(list) });
  return { bytes: new TextEncoder().encode(json), contentType: 'application/json; charset=utf-8' };
}

export async function writeDocument(list: EventList, doors: Doors, order: DocumentOrder): Promise<Written> {
  const document = composeDocument(list, order, () => caveatsOf(doors, unreviewedLookAlikes(list)));
  if (order.format === 'xlsx') return { bytes: await writeWorkbook(document), contentType: contentTypes.xlsx };
  // Loaded here, so that a worker started for an import does not wait for it.
  const { writePdf } = await import('./pdf/write-pdf');
  return { bytes: await writePdf(document), contentType: 'application/pdf' };
}
