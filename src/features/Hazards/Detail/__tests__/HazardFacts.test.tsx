import { buildHazard } from '@domain/__tests__/builders'
import { render, screen } from '@testing-library/react-native'
import { HazardFacts } from '../HazardFacts'

const DEPTH_TEXT = 'It was 2 ft under when reported'
const mockUseLevelChange = jest.fn()

jest.mock('@hooks/useDependencies', () => ({ useDependencies: () => ({}) }))
jest.mock('@hooks/useToast', () => ({ useToast: () => ({}) }))
jest.mock('../useLevelChange', () => ({ useLevelChange: () => mockUseLevelChange() }))

it.each([null, { estimatedDepthFt: null }])('shows the reported depth with the level change %j', levelChange => {
  mockUseLevelChange.mockReturnValue(levelChange)

  render(<HazardFacts authorName={null} hazard={buildHazard({ depthFt: 2 })} />)

  expect(screen.getByText(DEPTH_TEXT)).toBeOnTheScreen()
})

it('omits the reported depth when the level banner states it with an estimate', () => {
  mockUseLevelChange.mockReturnValue({ estimatedDepthFt: 0 })

  render(<HazardFacts authorName={null} hazard={buildHazard({ depthFt: 2 })} />)

  expect(screen.queryByText(DEPTH_TEXT)).not.toBeOnTheScreen()
})
