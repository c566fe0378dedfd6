import { FONT_FAMILY } from '@constants/theme'
import { buildFishId } from '@domain/__tests__/catchBuilders'
import { getFishIdPhoto, type FishId } from '@domain/entities/FishId'
import { render, screen } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'
import { AccessibilityInfo } from 'react-native'
import { FishIdResult } from '../FishIdResult'

jest.mock('@components/Layout/ScrollBody', () => ({ ScrollBody: ({ children }: PropsWithChildren) => children }))
jest.mock('@components/Photos/ExpandablePhoto', () => ({ ExpandablePhoto: () => null }))
jest.mock('@features/Catches/hooks/useOpenCatchDraft', () => ({ useOpenCatchDraft: () => jest.fn() }))
jest.mock('@hooks/useDependencies', () => ({ useDependencies: () => ({}) }))

function renderResult(fishId: FishId): void {
  render(<FishIdResult fishId={fishId} photo={getFishIdPhoto(fishId)} />)
}

describe('FishIdResult', () => {
  it('sets the scientific name in italics', () => {
    renderResult(buildFishId({ scientificName: 'Sander vitreus' }))

    expect(screen.getByText('Sander vitreus')).toHaveStyle({ fontFamily: FONT_FAMILY.italic })
  })

  it.each([
    [0.87, 'Best match: Walleye, 87%'],
    [0.44, 'Best guess, not a sure match: Walleye, 44%']
  ])('announces a confidence of %p as %p', (confidence, expected) => {
    renderResult(buildFishId({ confidence, species: 'Walleye' }))

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected)
  })
})
