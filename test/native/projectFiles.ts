import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { DOMParser } from '@xmldom/xmldom'
import { parse } from 'plist'

const ROOT_DIRECTORY = join(__dirname, '../..')

export const ANDROID_MAIN = 'android/app/src/main'

/** All paths in this module are relative to the repository root. */
const resolvePath = (path: string): string => join(ROOT_DIRECTORY, path)

export const readText = (path: string): string => readFileSync(resolvePath(path), 'utf8')

export const readPlist = (path: string) => parse(readText(path)) as Record<string, unknown>

export const readXml = (path: string): Document => new DOMParser().parseFromString(readText(path))

export const listAttributeValues = (parent: Document | Element, tag: string, attribute: string) =>
  Array.from(parent.getElementsByTagName(tag), element => element.getAttribute(attribute))

/** Lists the files that match git `pathspecs`, without ignored ones such as Pods and build output. */
export const listFiles = (...pathspecs: string[]): string[] => {
  const options = ['--cached', '--others', '--exclude-standard']
  const output = execFileSync('git', ['ls-files', ...options, '--', ...pathspecs], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  })
  return output.split('\n').filter(path => path !== '' && existsSync(resolvePath(path)))
}

/** The source files that ship in the app or its widgets. */
export const NATIVE_SOURCES = {
  ios: listFiles('ios/*.swift', 'ios/*.mm', 'ios/*.h', ':!ios/*/Tests/*'),
  android: listFiles(`${ANDROID_MAIN}/*.kt`),
}

/** Returns the distinct values of the first group of `pattern` in `paths`, sorted. */
export const findValues = (paths: string[], pattern: RegExp): string[] => {
  const matches = paths.flatMap(path => [...readText(path).matchAll(new RegExp(pattern, 'g'))])
  return [...new Set(matches.map(match => match[1]))].sort()
}
