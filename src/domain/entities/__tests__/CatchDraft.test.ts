import { NOW, USER_ID } from '../../__tests__/builders'
import { buildCatch } from '../../__tests__/catchBuilders'
import { buildCatchFormSchema, createEditDraft, hasUnsavedInput, type CatchFormValues } from '../CatchDraft'

const EDIT_DRAFT = createEditDraft(buildCatch(), USER_ID)

function parseForm(values: Partial<CatchFormValues>) {
  return buildCatchFormSchema(() => NOW).safeParse({ ...EDIT_DRAFT.values, ...values })
}

it.each([
  [{ lengthText: '' }, { lengthIn: null }],
  [{ lengthText: '0' }, { lengthIn: 0 }],
  [{ lengthText: '100' }, { lengthIn: 100 }],
  [{ lengthText: ' 21,5 in ' }, { lengthIn: 21.5 }],
  [{ weightText: '200 lbs' }, { weightLb: 200 }],
  [{ note: '  ' }, { note: null }]
])('reads %j as %j', (values, fields) => {
  expect(parseForm(values).data?.fields).toMatchObject(fields)
})

it.each([
  ['lengthText', '100.1'],
  ['lengthText', '-1'],
  ['lengthText', '1e1'],
  ['weightText', '201'],
  ['weightText', '5 lb 3 oz'],
  ['weightText', '1,250'],
  ['speciesName', '  '],
  ['speciesName', 'a'.repeat(81)],
  ['caughtAt', '2027-06-01T12:01:00Z']
])('refuses the %s %p', (fieldName, text) => {
  expect(parseForm({ [fieldName]: text }).error?.issues).toMatchObject([{ path: [fieldName] }])
})

it('keeps a measurement of 0 in an edit', () => {
  expect(createEditDraft(buildCatch({ weightLb: 0 }), USER_ID).values.weightText).toBe('0')
})

it('finds no input in an unchanged edit', () => {
  expect(hasUnsavedInput(EDIT_DRAFT, { ...EDIT_DRAFT.values })).toBe(false)
})

it('counts an open photo sheet as input in an empty form', () => {
  const values = { ...EDIT_DRAFT.values, isPickingPhoto: true, speciesName: '' }

  expect(hasUnsavedInput({ ...EDIT_DRAFT, savedValues: null }, values)).toBe(true)
})
