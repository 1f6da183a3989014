export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

/** A calendar date is `yyyy-MM-dd`, and becomes a real date in a workbook. */
export type ExportCell = string | number | { date: string } | null;

export interface ExportTable {
  sheetName: string;
  /** A line above the header. */
  title?: string;
  headers: string[];
  rows: ExportCell[][];
}

/** A cell of the appointment sheet: a line of text, and a lesser one beneath it. */
export interface SheetCell {
  text: string;
  detail?: string;
  isMuted?: boolean;
}

/** The whole content of the printable appointment sheet, which leaves only layout to the writer. */
export interface AppointmentSheet {
  title: string;
  subtitle: string;
  headers: string[];
  sections: { heading: string; rows: SheetCell[][] }[];
  emptyText: string;
  legend: string;
  /** Holds the placeholders `{page}` and `{pageCount}`. */
  pageLabel: string;
}
