// Usage: node .ci/check-bundle-sources.js <source map>
// Fails if the bundle contains a file from dev/, test/ or bench/.
const assert = require('node:assert/strict')
const { readFileSync } = require('node:fs')
const path = require('node:path')

const ROOT_DIRECTORY = path.dirname(__dirname)

// Metro writes an index map with one section for each module, and absolute source paths.
const sourcePaths = JSON.parse(readFileSync(process.argv[2], 'utf8'))
  .sections.flatMap(section => section.map.sources)
  .map(source => path.relative(ROOT_DIRECTORY, source))

assert.ok(sourcePaths.includes('App.tsx'), 'The source map does not list App.tsx')

const developmentPaths = sourcePaths.filter(sourcePath => /^(dev|test|bench)\//.test(sourcePath))
assert.deepEqual(developmentPaths, [], `The bundle contains ${developmentPaths.join(', ')}`)
