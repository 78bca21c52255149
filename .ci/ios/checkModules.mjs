import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'

const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'))

const generateSpecHeader = () => {
  const outputPath = mkdtempSync(path.join(tmpdir(), 'meander-codegen-'))
  try {
    execFileSync('npx', [
      'react-native',
      'codegen',
      '--platform',
      'ios',
      '--outputPath',
      outputPath,
    ])
    const headerPath = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`
    return readFileSync(path.join(outputPath, headerPath), 'utf8')
  } finally {
    rmSync(outputPath, { recursive: true })
  }
}

/** Returns the signatures of the instance methods in Objective-C `source`. */
const listSignatures = source =>
  source.match(/^- \([^;{]+/gm).map(signature => signature.replace(/\s+/g, ' ').trim())

const specHeader = generateSpecHeader()

// Clang only warns about a missing protocol method; the call then crashes at run time.
for (const [moduleName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
  test(`${className} implements every generated method of ${moduleName}`, () => {
    const [protocol] = specHeader.match(new RegExp(`@protocol Native${moduleName}Spec[^@]+@end`))
    const implemented = listSignatures(readFileSync(`ios/Meander/Modules/${className}.mm`, 'utf8'))
    const missing = listSignatures(protocol).filter(signature => !implemented.includes(signature))
    assert.deepEqual(missing, [])
  })
}
