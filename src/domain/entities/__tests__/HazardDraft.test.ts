import { buildHazard, NOW } from '../../__tests__/builders'
import { buildFix } from '../../__tests__/locationBuilders'
import { getFixPositionSource, getHazardFormValues, hazardFormSchema, type HazardFormValues } from '../HazardDraft'

function parseForm(overrides: Partial<HazardFormValues>) {
  return hazardFormSchema.safeParse({ ...getHazardFormValues(buildHazard()), ...overrides })
}

describe('hazardFormSchema', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' 3 ft ', 3],
    ["3'", 3],
    ['200', 200]
  ])('reads the depth %j as %j', (text, expectedDepthFt) => {
    expect(parseForm({ depth: { isAboveWater: false, text } }).data?.fields.depthFt).toBe(expectedDepthFt)
  })

  it('stores a height above the water as a negative depth', () => {
    expect(parseForm({ depth: { isAboveWater: true, text: '2' } }).data?.fields.depthFt).toBe(-2)
  })

  it.each([
    ['201', false],
    ['31', true],
    ['-2', false],
    ['2 m', false],
    ['1,250', false]
  ])('rejects the depth %j with isAboveWater %j', (text, isAboveWater) => {
    expect(parseForm({ depth: { isAboveWater, text } }).error?.issues).toMatchObject([{ path: ['depth'] }])
  })

  it('counts the note in code points', () => {
    expect(parseForm({ note: '🪨'.repeat(280) }).success).toBe(true)
  })

  it('rejects a note of 281 characters', () => {
    expect(parseForm({ note: 'a'.repeat(281) }).error?.issues).toMatchObject([{ path: ['note'] }])
  })

  it('stores a blank note as null', () => {
    expect(parseForm({ note: ' \n' }).data?.fields.note).toBeNull()
  })

  it('requires a type', () => {
    expect(parseForm({ type: null }).error?.issues).toMatchObject([{ message: 'Choose what kind of hazard it is' }])
  })

  it('reproduces the fields of a hazard that is opened for editing', () => {
    const values = getHazardFormValues(buildHazard({ depthFt: -1.5, note: 'Ledge' }))

    expect(hazardFormSchema.parse(values).fields).toMatchObject({ depthFt: -1.5, note: 'Ledge', type: 'rock' })
  })
})

describe('getFixPositionSource', () => {
  it.each([
    [10_000, 50, 'gps'],
    [10_001, 5, 'unreliable'],
    [0, 51, 'unreliable'],
    [0, null, 'unreliable']
  ])('rates a fix aged %i ms with accuracy %j m as %s', (ageMs, accuracyMeters, expectedKind) => {
    const fix = buildFix({ accuracyMeters, timestampMs: NOW.getTime() - ageMs })

    expect(getFixPositionSource(fix, NOW).kind).toBe(expectedKind)
  })
})
