import { gaugeFormSchema, lakeDetailsFormSchema, manualLevelFormSchema } from '../lakeForms'

describe('lakeDetailsFormSchema', () => {
  const values = { name: 'Loon Pond', normalPoolFt: '', region: 'Texas', supported: true }

  it('clears the normal pool when its field is blank', () => {
    expect(lakeDetailsFormSchema.parse(values).normalPoolFt).toBeNull()
  })

  it.each(['name', 'region'])('rejects a blank %s', fieldName => {
    expect(lakeDetailsFormSchema.safeParse({ ...values, [fieldName]: ' ' }).error?.issues).toMatchObject([
      { path: [fieldName] }
    ])
  })
})

describe('gaugeFormSchema', () => {
  const values = { datumOffsetFt: '', parameterCode: '00065', siteId: 'USGS-01323500', timeSeriesId: null }

  it.each(['01323500', ' usgs 01323500 ', 'USGS – 01323500', 'USGS-01323500'])('normalizes the site %j', siteId => {
    expect(gaugeFormSchema.parse({ ...values, siteId }).siteId).toBe('USGS-01323500')
  })

  it.each([
    ['', 0],
    ['-43,3', -43.3],
    ['-6220', -6220]
  ])('reads the offset %j as %d', (datumOffsetFt, expectedOffsetFt) => {
    expect(gaugeFormSchema.parse({ ...values, datumOffsetFt }).datumOffsetFt).toBe(expectedOffsetFt)
  })

  it.each([
    ['siteId', 'Tahoe'],
    ['parameterCode', '65'],
    ['timeSeriesId', '']
  ])('rejects the %s %j', (fieldName, text) => {
    expect(gaugeFormSchema.safeParse({ ...values, [fieldName]: text }).error?.issues).toMatchObject([
      { path: [fieldName] }
    ])
  })
})

describe('manualLevelFormSchema', () => {
  const values = { ageHours: '1,5', levelFt: '401.2', source: 'Dam office' }

  it('reads a fractional age', () => {
    expect(manualLevelFormSchema.parse(values).ageHours).toBe(1.5)
  })

  it.each([
    ['ageHours', '-1'],
    ['ageHours', '721'],
    ['levelFt', ''],
    ['source', 'A']
  ])('rejects the %s %j', (fieldName, text) => {
    expect(manualLevelFormSchema.safeParse({ ...values, [fieldName]: text }).error?.issues).toMatchObject([
      { path: [fieldName] }
    ])
  })
})
