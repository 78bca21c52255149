import { readText } from './projectFiles'

// .ci/check-bundle measures bytecode compiled with a source map. Without one, hermesc embeds debug
// information, which adds about a fifth.

test('Xcode compiles the bundle with a source map', () => {
  expect(readText('ios/.xcode.env')).toMatch(/^\s*export SOURCEMAP_FILE=/m)
})

test("Gradle keeps React Native's default hermesFlags, which include a source map", () => {
  expect(readText('android/app/build.gradle')).not.toMatch(/^\s*hermesFlags/m)
})
