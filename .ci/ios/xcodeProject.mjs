import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parse } from '@bacons/xcode/json'

const project = parse(readFileSync('ios/Meander.xcodeproj/project.pbxproj', 'utf8'))

export const { objects } = project

/** Returns `[id, path from the repository root]` for each file under the group `id`. */
const listGroupFiles = (id, parentPath) => {
  const { children, sourceTree, path: relativePath = '' } = objects[id]
  if (sourceTree !== '<group>') return []
  const fullPath = path.join(parentPath, relativePath)
  return children ? children.flatMap(child => listGroupFiles(child, fullPath)) : [[id, fullPath]]
}

/** Omits build products and SDK frameworks. */
export const filePathsById = new Map(listGroupFiles(objects[project.rootObject].mainGroup, 'ios'))

export const getTarget = name =>
  Object.values(objects).find(object => object.isa === 'PBXNativeTarget' && object.name === name)

/** `phaseType` is the `isa` of a build phase, such as PBXSourcesBuildPhase. */
export const getPhaseFileIds = (targetName, phaseType) =>
  getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.files.map(id => objects[id].fileRef))

export const getPhasePaths = (targetName, phaseType) =>
  getPhaseFileIds(targetName, phaseType).map(id => filePathsById.get(id))

/** Returns the build settings of each configuration of the target. */
export const getBuildSettings = targetName =>
  objects[getTarget(targetName).buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings,
  )
