export { exportList, exportTemplate, type ExportOptions } from './export/export-list';
export { contentTypes, writeTable, type ExportFormat, type TableOptions } from './export/write-table';
export { readGuestList, type ReadOptions, type ReadResult } from './read-guest-list';
