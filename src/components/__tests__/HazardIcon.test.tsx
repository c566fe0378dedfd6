import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import { HazardIcon } from '../HazardIcon'

function listPathProps() {
  return screen.UNSAFE_getAllByType(Path).map(path => path.props)
}

it('is hidden from screen readers', () => {
  render(<HazardIcon size={40} type="rock" />)

  expect(isHiddenFromAccessibility(screen.root)).toBe(true)
})

it('has the color of its type by default', () => {
  render(<HazardIcon size={40} type="rock" />)

  expect(listPathProps()[0]).toMatchObject({ fill: '#C92A2A' })
})

it('is grey when the hazard is gone', () => {
  render(<HazardIcon appearance="gone" size={40} type="rock" />)

  expect(listPathProps()[0]).toMatchObject({ fill: '#9AA6B2' })
})

it('has a dashed rim while the upload is pending', () => {
  render(<HazardIcon appearance="pending" size={40} type="rock" />)

  expect(listPathProps()).toContainEqual(expect.objectContaining({ strokeDasharray: expect.any(Array) }))
})
