import { foldText } from './foldText';
import { isLabel } from './labels';

/** `|---|:--:|` */
const TABLE_RULE = /^\|[-:| ]+$/;
const MIN_HEADER_LABEL_COUNT = 2;

function splitCells(indentedLine: string): string[] {
  const line = indentedLine.replace(/^ +/, '');
  const cells = line.startsWith('|') ? line.replace(/^\||\|$/g, '').split('|') : line.split('\t');
  return cells.map(cell => cell.trim().replace(/[:：]$/, ''));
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
      const labels = cells.length > 1 ? cells.filter(cell => isLabel(foldText(cell))) : [];
      const isHeader =
        labels.length >= MIN_HEADER_LABEL_COUNT && rows[rowIndex + 1]?.length === cells.length;
      headerCells = isHeader ? cells : [];
      if (isHeader) {
        return [];
      }
      return cells.length === 2 && (labels[0] === cells[0] || lines[rowIndex].includes('|'))
        ? cells.join(': ')
        : lines[rowIndex];
    })
    .join('\n');
}
