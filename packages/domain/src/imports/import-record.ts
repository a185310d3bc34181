import type { CellChange, Cells } from './cells';

/** What one import said of one person and did to them. The next import merges against it, and an undo reverses it. */
export interface ImportRecord {
  personId: string;
  /** The file's cells, laid over those of earlier imports. */
  said: Cells;
  /** In the file, they led their party. */
  leads?: true;
  /** Their id in the export that they came from. */
  exportedAs?: string;
  /** It put them on the list, as someone new or back from the deleted. */
  added?: true;
  /** It deleted them, as the producer asked, because the file no longer had them. */
  removed?: true;
  changes?: CellChange[];
}

/** The custom field that a column went to. A later import follows it, even once the field is renamed. */
export interface ImportedField {
  column: string;
  fieldId: string;
  added?: true;
}
