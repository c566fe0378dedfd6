const { version } = require('../../package.json')

// The development build's native settings come from the repository's app.config.ts.
module.exports = {
  experiments: { reactCompiler: true },
  name: 'Covewatch',
  platforms: ['android', 'ios'],
  scheme: 'covewatch',
  slug: 'covewatch',
  userInterfaceStyle: 'automatic',
  version
}
