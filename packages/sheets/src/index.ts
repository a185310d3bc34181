export { exportList, exportTemplate, type ExportOptions } from './export/export-list';
export { writeSheets, type SheetCell } from './export/write-sheets';
export { contentTypes, writeTable, type ExportFormat, type TableOptions } from './export/write-table';
export { findOccasions } from './find-occasions';
export { openGuestList, readGuestList, type OpenedList, type ReadResult } from './read-guest-list';
export type { ReadOptions } from './read-list';
