import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import type { AppointmentSheet, SheetCell } from '@centrespot/domain/exports/types';
import { sum } from 'es-toolkit/math';
import PDFDocument from 'pdfkit';

type Document = PDFKit.PDFDocument;

interface TextStyle {
  font: keyof typeof FONT_PATHS;
  size: number;
  color: string;
}

/** PDF's built-in fonts lack letters such as Ł and ć. */
const FONT_PATHS = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
const COLORS = { text: '#0F0F13', muted: '#5B5B66', rule: '#D4D4D8', accent: '#C4F135' };
const STYLES = {
  title: { font: 'bold', size: 20, color: COLORS.text },
  heading: { font: 'bold', size: 12, color: COLORS.text },
  header: { font: 'bold', size: 8.5, color: COLORS.muted },
  strong: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'regular', size: 10, color: COLORS.text },
  muted: { font: 'regular', size: 10, color: COLORS.muted },
  detail: { font: 'regular', size: 8.5, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

// In points, on landscape A4.
const MARGIN = 36;
const FOOTER_HEIGHT = 16;
const COLUMN_WIDTHS = [92, 226, 113, 113, 113, 113];
const CONTENT_WIDTH = sum(COLUMN_WIDTHS);
const COLUMN_GAP = 10;
const ROW_PADDING = 6;
const SECTION_GAP = 18;
const SECTION_HEADER_HEIGHT = 40;
/** The kick-off and the teams. */
const STRONG_COLUMN_COUNT = 2;

function applyStyle(document: Document, { font, size, color }: TextStyle): Document {
  return document.font(font).fontSize(size).fillColor(color);
}

function getCellLayout(
  cell: SheetCell,
  index: number,
): { x: number; width: number; style: TextStyle } {
  const plainStyle = cell.isMuted ? STYLES.muted : STYLES.body;
  return {
    x: MARGIN + sum(COLUMN_WIDTHS.slice(0, index)),
    width: (COLUMN_WIDTHS[index] ?? 0) - COLUMN_GAP,
    style: index < STRONG_COLUMN_COUNT ? STYLES.strong : plainStyle,
  };
}

function measureRow(document: Document, cells: readonly SheetCell[]): number {
  const heights = cells.map((cell, index) => {
    const { width, style } = getCellLayout(cell, index);
    return (
      applyStyle(document, style).heightOfString(cell.text, { width }) +
      applyStyle(document, STYLES.detail).heightOfString(cell.detail ?? '', { width })
    );
  });
  return Math.max(...heights) + 2 * ROW_PADDING;
}

function drawRule(document: Document, y: number, color: string): void {
  document
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.6)
    .stroke(color);
  document.y = y;
}

function drawRow(document: Document, cells: readonly SheetCell[], height: number): void {
  const top = document.y;
  cells.forEach((cell, index) => {
    const { x, width, style } = getCellLayout(cell, index);
    applyStyle(document, style).text(cell.text, x, top + ROW_PADDING, { width });
    if (cell.detail) applyStyle(document, STYLES.detail).text(cell.detail, { width });
  });
  drawRule(document, top + height, COLORS.rule);
}

function drawSectionHeader(document: Document, heading: string, headers: string[]): void {
  applyStyle(document, STYLES.heading).text(heading, MARGIN, document.y, { width: CONTENT_WIDTH });
  const top = document.y + ROW_PADDING;
  headers.forEach((text, index) => {
    const { x, width } = getCellLayout({ text }, index);
    applyStyle(document, STYLES.header).text(text, x, top, { width });
  });
  drawRule(document, document.y + ROW_PADDING / 2, COLORS.text);
}

/** No row is split, and the heading and headers are repeated on each page that the section spans. */
function drawSection(
  document: Document,
  { heading, rows }: AppointmentSheet['sections'][number],
  headers: string[],
): void {
  const maxY = document.page.height - MARGIN - FOOTER_HEIGHT;
  rows.forEach((cells, index) => {
    const height = measureRow(document, cells);
    const needsPage = document.y + height + (index === 0 ? SECTION_HEADER_HEIGHT : 0) > maxY;
    if (needsPage) document.addPage();
    if (needsPage || index === 0) drawSectionHeader(document, heading, headers);
    drawRow(document, cells, height);
  });
  document.y += SECTION_GAP;
}

function drawTitle(document: Document, { title, subtitle }: AppointmentSheet): void {
  const indent = 16;
  const options = { width: CONTENT_WIDTH - indent };
  applyStyle(document, STYLES.title).text(title, MARGIN + indent, MARGIN, options);
  applyStyle(document, STYLES.muted).text(subtitle, options);
  document.roundedRect(MARGIN, MARGIN + 2, 6, document.y - MARGIN - 2, 3).fill(COLORS.accent);
  document.y += SECTION_GAP;
}

function drawFooters(document: Document, { legend, pageLabel }: AppointmentSheet): void {
  const { count } = document.bufferedPageRange();
  for (let index = 0; index < count; index += 1) {
    document.switchToPage(index);
    const y = document.page.height - MARGIN - FOOTER_HEIGHT + 4;
    const label = pageLabel.replace('{page}', `${index + 1}`).replace('{pageCount}', `${count}`);
    applyStyle(document, STYLES.detail)
      .text(legend, MARGIN, y, { width: CONTENT_WIDTH })
      .text(label, MARGIN, y, { width: CONTENT_WIDTH, align: 'right' });
  }
}

export function writePdf(sheet: AppointmentSheet): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: MARGIN,
    bufferPages: true,
    info: { Title: sheet.title },
  });
  for (const [name, path] of Object.entries(FONT_PATHS)) {
    document.registerFont(name, createRequire(import.meta.url).resolve(path));
  }

  drawTitle(document, sheet);
  if (sheet.sections.length === 0) applyStyle(document, STYLES.body).text(sheet.emptyText, MARGIN);
  for (const section of sheet.sections) drawSection(document, section, sheet.headers);
  drawFooters(document, sheet);
  document.end();
  return buffer(document);
}
