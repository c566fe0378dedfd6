import { tipsFormSchema } from '../fishingForms'

describe('tipsFormSchema', () => {
  it('drops blank rows', () => {
    const tips = tipsFormSchema.parse({ approaches: [{ text: ' ' }], baits: [{ text: '' }, { text: 'Jig ' }] })

    expect(tips).toEqual({ approaches: [], baits: ['Jig'] })
  })

  it('reports text that is too long on its own row', () => {
    const { error } = tipsFormSchema.safeParse({ approaches: [], baits: [{ text: '' }, { text: 'a'.repeat(81) }] })

    expect(error?.issues).toMatchObject([{ path: ['baits', 1, 'text'] }])
  })
})
