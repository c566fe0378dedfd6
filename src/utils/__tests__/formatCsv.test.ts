import { formatCsv } from '../formatCsv'

it.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@dock', "'@dock"],
  ['\t=1', '"\'\t=1"'],
  ['a;=1', '"a;=1"'],
  ['6" worm, red', '"6"" worm, red"'],
  ['first\nsecond', '"first\nsecond"'],
  [-95.5, '-95.5'],
  [0, '0'],
  [null, '']
])('writes %j as %j', (value, expected) => {
  expect(formatCsv([['Piñon', value]])).toBe(`\uFEFFPiñon,${expected}\r\n`)
})
