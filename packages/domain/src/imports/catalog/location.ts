import { parseCoordinate, splitCoordinatePair } from '../cells/coordinate-cell';
import type { RowMessage } from '../planned-row';
import type { RowCells } from '../table/source-table';

export interface Location {
  lat: number;
  lng: number;
}

/** Reads the coordinates of a row from two cells or from one. */
export function readLocation(cells: RowCells): { location?: Location; problem?: RowMessage } {
  const hasOwnCells = cells.lat !== undefined || cells.lng !== undefined;
  if (!hasOwnCells && cells.location === undefined) return {};
  const texts = hasOwnCells ? [cells.lat, cells.lng] : splitCoordinatePair(cells.location ?? '');
  if (!texts) return { problem: { key: 'invalidCoordinate', text: cells.location } };

  const [latText, lngText] = texts;
  if (!latText || !lngText)
    return { problem: { key: 'blankCell', field: latText ? 'lng' : 'lat' } };
  const lat = parseCoordinate(latText, 90);
  const lng = parseCoordinate(lngText, 180);
  if (lat === null || lng === null) {
    return { problem: { key: 'invalidCoordinate', text: lat === null ? latText : lngText } };
  }
  // Other systems write 0, 0, a point in the Atlantic, for an unknown location.
  return lat === 0 && lng === 0 ? {} : { location: { lat, lng } };
}
