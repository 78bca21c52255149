import {
  ANDROID_MAIN,
  findValues,
  listAttributeValues,
  NATIVE_SOURCES,
  readPlist,
  readXml,
} from './projectFiles'

describe('Android', () => {
  const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`)
  const application = manifest.getElementsByTagName('application')[0]
  const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml')
  const removedPermissions = Array.from(releaseManifest.getElementsByTagName('uses-permission'))
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'))

  test('the release manifest removes INTERNET, whichever library requests it', () => {
    expect(removedPermissions).toContain('android.permission.INTERNET')
  })

  test('our manifests request only the calendar and boot permissions', () => {
    const permissions = [manifest, releaseManifest]
      .flatMap(document => listAttributeValues(document, 'uses-permission', 'android:name'))
      .filter(name => !removedPermissions.includes(name))
    expect(permissions.sort()).toEqual([
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WRITE_CALENDAR',
    ])
  })

  test('backup is disabled', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false')
  })

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', sectionName => {
    const resourcePath = application.getAttribute('android:dataExtractionRules')!.slice(1)
    const [section] = Array.from(
      readXml(`${ANDROID_MAIN}/res/${resourcePath}.xml`).getElementsByTagName(sectionName),
    )
    expect(listAttributeValues(section, 'exclude', 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    )
    expect(new Set(listAttributeValues(section, 'exclude', 'path'))).toEqual(new Set(['.']))
  })
})

describe('iOS', () => {
  const listApiCategories = (target: string) => {
    const apiTypes = readPlist(`ios/${target}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes
    return (apiTypes as Record<string, unknown>[]).map(type => type.NSPrivacyAccessedAPIType)
  }

  test.each(['Meander', 'MeanderWidgets'])('%s declares no tracking and no collection', target => {
    expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    })
  })

  test('the app declares the required-reason APIs of React Native', () => {
    expect(listApiCategories('Meander').sort()).toEqual([
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ])
  })

  test('our own code uses no required-reason API that the manifests would have to declare', () => {
    const pattern =
      /\b((?:NS)?UserDefaults|AppStorage|systemUptime|(?:contentM|m)odificationDate)\b/
    expect(findValues(NATIVE_SOURCES.ios, pattern)).toEqual([])
  })

  test('the app asks for calendar access only', () => {
    const keys = Object.keys(readPlist('ios/Meander/Info.plist'))
    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSCalendarsFullAccessUsageDescription',
    ])
  })

  test('widget records are excluded from backup', () => {
    expect(findValues(NATIVE_SOURCES.ios, /isExcludedFromBackup = (\w+)/)).toEqual(['true'])
  })

  test('AsyncStorage keeps its default exclusion from backup', () => {
    expect(readPlist('ios/Meander/Info.plist')).not.toHaveProperty(
      'RCTAsyncStorageExcludeFromBackup',
    )
  })
})

describe.each([
  {
    platform: 'ios' as const,
    loggingPattern: /\b(print|debugPrint|dump|printf|NSLog|os_log\w*|Logger|RCTLog\w*)\(/,
    networkPattern: /\b((?:NS)?URLSession|NWConnection|WKWebView)\b/,
  },
  {
    platform: 'android' as const,
    loggingPattern: /\b(F?Log\.\w+|print|println|printStackTrace)\(/,
    networkPattern: /\b(java\.net|okhttp3|android\.webkit)\b/,
  },
])('$platform source', ({ platform, loggingPattern, networkPattern }) => {
  const listMatchingFiles = (pattern: RegExp) => {
    expect(NATIVE_SOURCES[platform]).not.toEqual([])
    return NATIVE_SOURCES[platform].filter(path => findValues([path], pattern).length > 0)
  }

  test('has no logging call', () => {
    expect(listMatchingFiles(loggingPattern)).toEqual([])
  })

  test('uses no network API', () => {
    expect(listMatchingFiles(networkPattern)).toEqual([])
  })
})
