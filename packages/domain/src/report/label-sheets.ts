/** Equal pieces on a sheet of paper. Measures are in millimetres. */
export interface PrintedSheet {
  paper: 'A4' | 'LETTER';
  columns: number;
  rows: number;
  width: number;
  height: number;
  /** The first piece's corner. */
  left: number;
  top: number;
  /** From one piece's edge to the same edge of the next. */
  across: number;
  down: number;
}

export const labelSheetNames = ['pimaco-6183', 'avery-5395'] as const;
export type LabelSheetName = (typeof labelSheetNames)[number];

// prettier-ignore
export const labelSheets: Record<LabelSheetName, PrintedSheet> = {
  'pimaco-6183': { paper: 'LETTER', columns: 2, rows: 5, width: 101.6, height: 50.8, left: 4, top: 12.7, across: 106.4, down: 50.8 },
  'avery-5395': { paper: 'LETTER', columns: 2, rows: 4, width: 85.725, height: 59.267, left: 17.463, top: 14.817, across: 95.25, down: 63.5 },
};
