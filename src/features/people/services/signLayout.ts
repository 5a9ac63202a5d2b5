/** The size of a tile's content in layout units, by the direction from the lamp to the text. */
const CONTENT_SIZE_BY_DIRECTION = {
  row: { width: 10.4, height: 4.2 },
  column: { width: 6.8, height: 8 },
};

/** Keeps the smallest text at 11 points. With more tiles than fit at this size, the sign scrolls. */
const MIN_UNIT = 28;

export interface SignLayout {
  columnCount: number;
  direction: keyof typeof CONTENT_SIZE_BY_DIRECTION;
  /** Points per layout unit. Every size in a tile is a multiple of it. */
  unit: number;
}

/** Returns the grid that draws `tileCount` tiles largest in the given area. */
export function computeSignLayout(width: number, height: number, tileCount: number): SignLayout {
  const scrollingColumnCount = Math.floor(width / (CONTENT_SIZE_BY_DIRECTION.row.width * MIN_UNIT));
  let best: SignLayout = {
    columnCount: Math.max(1, scrollingColumnCount),
    direction: 'row',
    unit: MIN_UNIT,
  };

  for (let columnCount = 1; columnCount <= tileCount; columnCount += 1) {
    const rowCount = Math.ceil(tileCount / columnCount);
    for (const direction of ['row', 'column'] as const) {
      const content = CONTENT_SIZE_BY_DIRECTION[direction];
      const unit = Math.min(
        width / columnCount / content.width,
        height / rowCount / content.height,
      );
      if (unit > best.unit) best = { columnCount, direction, unit };
    }
  }
  return best;
}
