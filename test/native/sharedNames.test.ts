import { basename } from 'node:path'
import { parseLinkMode } from '@/navigation/timelineLink'
import { BACKGROUND_REFRESH_TASK } from '@/services/device/backgroundRefresh'
import { fonts } from '@/theme/typography'
import { name as appName } from '../../app.json'
import { codegenConfig } from '../../package.json'
import { buildCalendarRow, buildEventRow } from './calendarRowBuilders'
import {
  ANDROID_MAIN,
  findValues,
  listAttributeValues,
  listFiles,
  NATIVE_SOURCES,
  readPlist,
  readText,
  readXml,
} from './projectFiles'

jest.mock('@/specs/NativeMeanderWidgets', () => ({}))

const PLATFORMS = ['ios', 'android'] as const
const appInfo = readPlist('ios/Meander/Info.plist')
const widgetInfo = readPlist('ios/MeanderWidgets/MeanderWidgets-Info.plist')

const listStringLiterals = (platform: 'ios' | 'android') =>
  findValues(NATIVE_SOURCES[platform], /"([\w.]+)"/)

describe('native modules', () => {
  const specPaths = listFiles('src/specs/Native*.ts')
  const moduleNames = findValues(specPaths, /getEnforcing<Spec>\('(\w+)'\)/)

  test('package.json maps every spec to an iOS class', () => {
    expect(Object.keys(codegenConfig.ios.modulesProvider).sort()).toEqual(moduleNames)
  })

  test.each(Object.entries(codegenConfig.ios.modulesProvider))(
    'the iOS class of %s reports that name',
    (moduleName, className) => {
      const paths = NATIVE_SOURCES.ios.filter(path =>
        readText(path).includes(`@implementation ${className}`),
      )
      expect(findValues(paths, /moduleName\s*\{\s*return @"(\w+)"/)).toEqual([moduleName])
    },
  )

  test('the Android package registers every spec', () => {
    const packagePath = `${ANDROID_MAIN}/java/app/meander/MeanderPackage.kt`
    expect(findValues([packagePath], /(\w+)Spec\.NAME/)).toEqual(
      specPaths.map(path => basename(path, '.ts')).sort(),
    )
  })

  test('Android imports the specs from the package that codegen emits', () => {
    expect(findValues(NATIVE_SOURCES.android, /import ([\w.]+)\.Native\w+Spec/)).toEqual([
      codegenConfig.android.javaPackageName,
    ])
  })
})

describe.each(PLATFORMS)('%s', platform => {
  test('starts the component that index.js registers', () => {
    const pattern = /(?:withModuleName:|getMainComponentName\(\): String =)\s*"(\w+)"/
    expect(findValues(NATIVE_SOURCES[platform], pattern)).toEqual([appName])
  })

  test('starts the headless task that index.js registers', () => {
    const pattern = /(?:headlessTaskName|TASK_NAME) = "(\w+)"/
    expect(findValues(NATIVE_SOURCES[platform], pattern)).toEqual([BACKGROUND_REFRESH_TASK])
  })

  test('names every field of the calendar and event rows', () => {
    const fieldNames = Object.keys({ ...buildCalendarRow(), ...buildEventRow('', '') })
    expect(listStringLiterals(platform)).toEqual(expect.arrayContaining(fieldNames))
  })

  test('widgets open a link that selects a mode', () => {
    const linkPrefixes = findValues(NATIVE_SOURCES[platform], /"(\w+:\/\/[^"]*mode=)/)
    expect(linkPrefixes.map(prefix => parseLinkMode(`${prefix}week`))).toEqual(['week'])
  })
})

describe('URL scheme', () => {
  const parseScheme = (scheme: string | null) => parseLinkMode(`${scheme}://timeline?mode=day`)

  test('iOS registers the scheme that the app parses', () => {
    const urlTypes = appInfo.CFBundleURLTypes as { CFBundleURLSchemes: string[] }[]
    expect(urlTypes.flatMap(type => type.CFBundleURLSchemes).map(parseScheme)).toEqual(['day'])
  })

  test('Android registers the scheme that the app parses', () => {
    const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`)
    expect(listAttributeValues(manifest, 'data', 'android:scheme').map(parseScheme)).toEqual([
      'day',
    ])
  })
})

test.each(['ios/Meander/Meander.entitlements', 'ios/MeanderWidgets/MeanderWidgets.entitlements'])(
  '%s grants the App Group that the Swift code opens',
  path => {
    expect(readPlist(path)['com.apple.security.application-groups']).toEqual(
      findValues(NATIVE_SOURCES.ios, /"(group\.[\w.]+)"/),
    )
  },
)

test('Info.plist permits the background task that the Swift code registers', () => {
  expect(appInfo.BGTaskSchedulerPermittedIdentifiers).toEqual(
    findValues(NATIVE_SOURCES.ios, /taskIdentifier = "([\w.]+)"/),
  )
})

describe('fonts', () => {
  const toFileName = (fontName: string) => `${fontName}.ttf`
  const themeFileNames = Object.values(fonts).map(toFileName).sort()
  const listNativeFonts = (platform: 'ios' | 'android') =>
    findValues(NATIVE_SOURCES[platform], /\b(Inter-\w+)/).map(toFileName)

  test('assets/fonts holds exactly the fonts of the theme', () => {
    expect(
      listFiles('assets/fonts/*.ttf')
        .map(path => basename(path))
        .sort(),
    ).toEqual(themeFileNames)
  })

  test('the iOS app declares the fonts of the theme', () => {
    expect([...(appInfo.UIAppFonts as string[])].sort()).toEqual(themeFileNames)
  })

  test('the iOS widgets declare the fonts that they use', () => {
    expect([...(widgetInfo.UIAppFonts as string[])].sort()).toEqual(listNativeFonts('ios'))
  })

  test.each(PLATFORMS)('%s code uses only fonts of the theme', platform => {
    expect(listNativeFonts(platform)).not.toEqual([])
    expect(themeFileNames).toEqual(expect.arrayContaining(listNativeFonts(platform)))
  })
})
