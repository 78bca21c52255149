import assert from 'node:assert/strict'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { parse as parsePlist } from 'plist'
import {
  filePathsById,
  getBuildSettings,
  getPhaseFileIds,
  getPhasePaths,
  getTarget,
  objects,
} from './xcodeProject.mjs'

const SOURCE_DIRECTORIES = {
  Meander: ['ios/Meander', 'ios/Shared'],
  MeanderWidgets: ['ios/MeanderWidgets', 'ios/WidgetCore/Sources', 'ios/Shared'],
}
const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS', 'SWIFT_OBJC_BRIDGING_HEADER']
const OBJECT_ID = /^[0-9A-F]{24}$/

const listFiles = (directories, pattern) =>
  directories.flatMap(directory =>
    readdirSync(directory, { recursive: true })
      .filter(name => pattern.test(name))
      .map(name => path.join(directory, name)),
  )

const readPlist = filePath => parsePlist(readFileSync(filePath, 'utf8'))

test('object ids are 24 hexadecimal digits', () => {
  for (const id of Object.keys(objects)) assert.match(id, OBJECT_ID)
})

test('every id that an object or the scheme references is defined', () => {
  const scheme = readFileSync('ios/Meander.xcodeproj/xcshareddata/xcschemes/Meander.xcscheme')
  const ids = (JSON.stringify(objects) + scheme).match(/\b[0-9A-F]{24}\b/g)
  for (const id of ids) assert.ok(id in objects, `Undefined object ${id}`)
})

test('every referenced file exists, apart from those that CocoaPods generates', () => {
  for (const filePath of filePathsById.values()) {
    assert.ok(filePath.startsWith('ios/Pods/') || existsSync(filePath), `Missing ${filePath}`)
  }
})

test('the app embeds the widget extension', () => {
  assert.deepEqual(getPhaseFileIds('Meander', 'PBXCopyFilesBuildPhase'), [
    getTarget('MeanderWidgets').productReference,
  ])
})

for (const [targetName, directories] of Object.entries(SOURCE_DIRECTORIES)) {
  const buildSettings = getBuildSettings(targetName)
  const resourcePaths = getPhasePaths(targetName, 'PBXResourcesBuildPhase')

  test(`${targetName} compiles exactly the source files of its directories`, () => {
    assert.deepEqual(
      getPhasePaths(targetName, 'PBXSourcesBuildPhase').sort(),
      listFiles(directories, /\.(swift|mm?)$/).sort(),
    )
  })

  test(`${targetName} bundles the resources of its directories`, () => {
    for (const filePath of listFiles(directories, /\.(xcassets|storyboard|xcprivacy)$/)) {
      assert.ok(resourcePaths.includes(filePath), `${filePath} is not bundled`)
    }
  })

  test(`${targetName} has build settings that name existing files`, () => {
    const paths = buildSettings.flatMap(settings =>
      PATH_SETTINGS.flatMap(key => settings[key] ?? []),
    )
    for (const filePath of paths) assert.ok(existsSync(`ios/${filePath}`), `Missing ${filePath}`)
  })

  test(`${targetName} declares exactly the fonts that it bundles`, () => {
    const { UIAppFonts } = readPlist(`ios/${buildSettings[0].INFOPLIST_FILE}`)
    const fontPaths = resourcePaths.filter(filePath => filePath.endsWith('.ttf'))
    assert.deepEqual(UIAppFonts.sort(), fontPaths.map(filePath => path.basename(filePath)).sort())
  })

  test(`${targetName} has well-formed property lists`, () => {
    for (const filePath of listFiles(directories, /\.(plist|entitlements|xcprivacy)$/)) {
      assert.ok(Object.keys(readPlist(filePath)).length > 0, `${filePath} has no keys`)
    }
  })
}
