type CsvValue = string | number | null

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF'
const FORMULA_PATTERN = /^\s*[=+\-@]/
const RESERVED_CHARACTER_PATTERN = /[",;\t\r\n]/

/** RFC 4180. A string that a spreadsheet would evaluate gets a leading apostrophe; numbers are written as they are. */
export function formatCsv(rows: CsvValue[][]): string {
  return BYTE_ORDER_MARK + rows.map(row => `${row.map(formatCell).join(',')}\r\n`).join('')
}

function formatCell(value: CsvValue): string {
  if (typeof value !== 'string') {
    return String(value ?? '')
  }

  const text = FORMULA_PATTERN.test(value) ? `'${value}` : value

  return RESERVED_CHARACTER_PATTERN.test(text) ? `"${text.replace(/"/g, '""')}"` : text
}
