import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import type { View } from 'react-native';

/** Ids, unlike indexes, keep naming the focused cell when a live update inserts a row above it. */
interface GridCell {
  rowId: string | undefined;
  columnId: string | undefined;
}

/** Fewer than the rows that the list renders beyond the viewport, so the target is mounted. */
const PAGE_ROW_COUNT = 8;

const OFFSETS_BY_KEY: Partial<Record<string, [rowOffset: number, columnOffset: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_ROW_COUNT, 0],
  PageDown: [PAGE_ROW_COUNT, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

export interface GridFocus {
  /** The grid's single tab stop. */
  activeCell: GridCell;
  setActiveCell: (cell: GridCell) => void;
  registerCell: (cell: GridCell, view: View | null) => void;
  /** Returns false if `key` is not a navigation key. */
  moveFocus: (key: string) => boolean;
}

function getCellKey({ rowId, columnId }: GridCell): string {
  return `${rowId}:${columnId}`;
}

/** Returns the id `offset` positions from `id`, stopping at either end of `ids`. */
function getOffsetId(ids: string[], id: string | undefined, offset: number): string | undefined {
  const index = id === undefined ? 0 : ids.indexOf(id);
  return ids[clamp(index + offset, 0, ids.length - 1)];
}

/** A roving tab index: Tab enters and leaves the grid, and the arrow keys move within it. */
export function useGridFocus(rowIds: string[], columnIds: string[]): GridFocus {
  const [focusedCell, setActiveCell] = useState<GridCell>();
  const viewsRef = useRef(new Map<string, View>());

  function getOffsetCell(rowOffset: number, columnOffset: number): GridCell {
    return {
      rowId: getOffsetId(rowIds, focusedCell?.rowId, rowOffset),
      columnId: getOffsetId(columnIds, focusedCell?.columnId, columnOffset),
    };
  }

  function registerCell(cell: GridCell, view: View | null): void {
    if (view) viewsRef.current.set(getCellKey(cell), view);
    else viewsRef.current.delete(getCellKey(cell));
  }

  function moveFocus(key: string): boolean {
    const offsets = OFFSETS_BY_KEY[key];
    if (offsets) viewsRef.current.get(getCellKey(getOffsetCell(...offsets)))?.focus();
    return offsets !== undefined;
  }

  return { activeCell: getOffsetCell(0, 0), setActiveCell, registerCell, moveFocus };
}
