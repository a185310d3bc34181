import type { Correction, ImportedField, ImportRecord, ImportTally, Intent } from '@guestlist/domain';
import type { ColumnType } from 'kysely';
import type { Json } from '../../../base/database/tables';

declare module '../../../base/database/tables' {
  interface Tables {
    /** Holds guests' details. `bytes` is dropped once it is imported, and the row within a day. */
    importUploads: {
      eventId: string;
      id: string;
      fileName: string;
      bytes: Uint8Array | null;
      progress: number;
      createdAt: Date;
    };
    /** Published imports. Only `fileName` can name a guest. */
    imports: {
      eventId: string;
      id: string;
      placeholder: number;
      fileName: string;
      authorId: string;
      authorName: string;
      createdAt: Date;
      /** The list version that it was published at. */
      version: number;
      tally: Json<ImportTally>;
      fields: Json<ImportedField[]>;
      undoneAt: Date | null;
      undoneById: string | null;
      undoneByName: string | null;
      spared: number;
      /** Its edits, or its undo, are committed to and not all applied yet. */
      unfinished: boolean;
    };
    /** Holds guests' details: what an import said of some whole parties, and the edits still to apply to them. */
    importRecords: {
      eventId: string;
      placeholder: number;
      position: number;
      records: Json<ImportRecord[]>;
      pending: ColumnType<Intent[] | null, string | null, null>;
    };
    /** The corrections that an account confirmed, by a digest of the file's headers. It names no guest. */
    importLayouts: { userId: string; headers: string; corrections: Json<Correction[]>; confirmedAt: Date };
    /** The list's version at its first export since one was last imported back. */
    listExports: { eventId: string; version: number };
  }
}
