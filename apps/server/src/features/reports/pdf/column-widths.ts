/** A word wider than this share of the table, such as a pasted link, is broken rather than given the room. */
const WIDEST_SHARE = 0.3;

export interface ColumnNeed {
  weight: number;
  /** The width of its widest word. */
  least: number;
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Shares `room` by weight. A column whose words would be broken then takes what it lacks from those with width to spare. */
export function columnWidths(columns: readonly ColumnNeed[], room: number): number[] {
  const unit = room / sum(columns.map(({ weight }) => weight));
  const shares = columns.map(({ weight, least }) => ({
    width: weight * unit,
    surplus: weight * unit - Math.min(least, room * WIDEST_SHARE),
  }));
  const spare = sum(shares.map(({ surplus }) => Math.max(0, surplus)));
  const lacking = sum(shares.map(({ surplus }) => Math.max(0, -surplus)));
  const moved = Math.min(spare, lacking);
  return shares.map(({ width, surplus }) =>
    moved === 0 ? width : width - (surplus * moved) / (surplus > 0 ? spare : lacking),
  );
}
