import { buildOptionalSchema, buildTextSchema, levelSchema } from '../fieldSchemas'

describe('levelSchema', () => {
  it.each([
    ['403,5', 403.5],
    [' 403 ft ', 403],
    ['403’', 403],
    ['+6220', 6220],
    ['6,229.1', 6229.1],
    ['-236', -236],
    ['− 1.5', -1.5]
  ])('reads %j as %d', (text, expectedFeet) => {
    expect(levelSchema.parse(text)).toBe(expectedFeet)
  })

  it.each(['', '6,229', '123 m', '+-4', 'full', '21001', '-1501'])('rejects %j', text => {
    expect(levelSchema.safeParse(text).success).toBe(false)
  })
})

describe('buildOptionalSchema', () => {
  it.each([
    [' ', null],
    ['0', 0]
  ])('reads %j as %j', (text, expectedValue) => {
    expect(buildOptionalSchema(levelSchema).parse(text)).toBe(expectedValue)
  })

  it('rejects unreadable text instead of treating it as blank', () => {
    expect(buildOptionalSchema(levelSchema).safeParse('full').success).toBe(false)
  })
})

describe('buildTextSchema', () => {
  it('counts code points after trimming', () => {
    expect(buildTextSchema(2).parse(' 🐟🐟 ')).toBe('🐟🐟')
  })

  it('names the limit for longer text', () => {
    expect(buildTextSchema(2).safeParse('abc').error?.issues).toMatchObject([{ message: 'Use 2 characters or fewer' }])
  })
})
