import { redactText } from '../redactText'

it.each([
  ['GET https://api.example.com/v1/lakes?bbox=1,2,3,4 failed', 'GET [url] failed'],
  ['Cannot open file:///var/mobile/Documents/photos/1.jpg', 'Cannot open [url]'],
  ['Cannot open content://media/picker/42', 'Cannot open [url]'],
  ['Cannot decode data:image/jpeg;base64,AAAA', 'Cannot decode [url]'],
  ['No route for /report?lat=45&lng=-68', 'No route for /report[query]'],
  ['No account for first.last+boat@example.com.', 'No account for [email].'],
  ['Invalid header "Bearer abc.def"', 'Invalid header "[token]"'],
  ['Expired: eyJhbGciOi.eyJzdWIiOi.c2ln-_', 'Expired: [token]'],
  ["Missing 'photos/1.JPG'", "Missing '[image]'"],
  ['Tile /bathymetry/14/5060/5845.png failed', 'Tile [image] failed'],
  ['Tile 14/5060/5845 failed', 'Tile [tile] failed'],
  ['Invalid {"lat":45.7612,"lng":-68.79}', 'Invalid {"lat":[number],"lng":[number]}'],
  ['No lake at 45.7612, -168.7931.', 'No lake at [number], [number].']
])('redacts %p', (text, expected) => {
  expect(redactText(text)).toBe(expected)
})

it.each([
  "Cannot read property 'lat' of undefined",
  'Request failed with status 503 after 1.5 s',
  'React Native 0.86.3 does not match @sentry/react-native@7.11.0'
])('keeps %p', text => {
  expect(redactText(text)).toBe(text)
})
