import { foldText } from './foldText';
import { isLabel } from './labels';

/** `|---|:--:|` */
const TABLE_RULE = /^\|[-:| ]+$/;

function splitCells(indentedLine: string): string[] {
  const line = indentedLine.replace(/^ +/, '');
  const cells = line.startsWith('|') ? line.replace(/^\||\|$/g, '').split('|') : line.split('\t');
  return cells.map(cell => cell.trim().replace(/[:：]$/, ''));
}

function isLabelCell(cell: string): boolean {
  return isLabel(foldText(cell));
}

/** In a header two labels are neighbours; in a form each label is followed by its value. */
function isHeaderRow(cells: string[]): boolean {
  return cells
    .slice(1)
    .some((cell, previousIndex) => isLabelCell(cell) && isLabelCell(cells[previousIndex]));
}

function isFormRow(cells: string[], line: string): boolean {
  return (
    cells.length % 2 === 0 &&
    (isLabelCell(cells[0]) || (cells.length === 2 && !line.includes('\t')))
  );
}

/** Rewrites the rows of tab-separated and Markdown tables as `label: value` lines. */
export function convertTables(text: string): string {
  const lines = text.split('\n').filter(line => !TABLE_RULE.test(line));
  const rows = lines.map(splitCells);
  let headerCells: string[] = [];

  return rows
    .flatMap((cells, rowIndex) => {
      if (cells.length === headerCells.length) {
        return cells.map((cell, cellIndex) => `${headerCells[cellIndex]}: ${cell}`);
      }
      const isHeader = rows[rowIndex + 1]?.length === cells.length && isHeaderRow(cells);
      headerCells = isHeader ? cells : [];
      if (isHeader) {
        return [];
      }
      return isFormRow(cells, lines[rowIndex])
        ? cells.flatMap((cell, cellIndex) =>
            cellIndex % 2 ? `${cells[cellIndex - 1]}: ${cell}` : [],
          )
        : lines[rowIndex];
    })
    .join('\n');
}
