import { buildHazard, NOW as mockNow } from '@domain/__tests__/builders'
import { render, screen } from '@testing-library/react-native'
import { HazardCounts } from '../HazardCounts'

jest.mock('@hooks/useNow', () => ({ useNow: () => mockNow }))

it('labels the age of a report that is not uploaded as "since reported"', () => {
  render(<HazardCounts hazard={{ ...buildHazard(), uploadState: 'failed' }} />)

  expect(screen.getByLabelText('<1 min since reported')).toBeOnTheScreen()
})

it('labels the age of an imported hazard as "since added"', () => {
  render(<HazardCounts hazard={buildHazard({ source: 'State lake survey' })} />)

  expect(screen.getByLabelText('<1 min since added')).toBeOnTheScreen()
})
