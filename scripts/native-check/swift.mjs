import { readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import withCar from '../../plugins/with-car.js'
import withDownloads from '../../plugins/with-downloads.js'
import { root } from '../stamps.mjs'
import { filesIn, patchedFiles, runTool } from './sources.mjs'

const needsNoSdk = (path) => !/^import (?!Foundation)/m.test(readFileSync(join(root, path), 'utf8'))

function writeAppDelegate(scratch) {
  const template = ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift']
  const path = join(scratch, 'AppDelegate.swift')
  writeFileSync(
    path,
    withCar.addCarSupport(withDownloads.addDownloadSupport(runTool('tar', template).stdout)),
  )
  return path
}

/** Everything is parsed. A module's files that import only Foundation are type-checked too. */
export function checkSwift(scratch) {
  const ours = filesIn('modules', '.swift')
  const parsed = [...patchedFiles('.swift'), ...ours, writeAppDelegate(scratch)]
  const portable = ours.filter(needsNoSdk)
  const modules = [...new Set(portable.map((path) => dirname(path)))]
  console.log(`Swift: parsing ${parsed.length} files, and type-checking ${portable.length} of them`)
  return [
    ['-frontend', '-parse', ...parsed],
    ...modules.map((folder) => ['-typecheck', ...portable.filter((path) => dirname(path) === folder)]),
  ]
    .map((args) => runTool('swiftc', args))
    .flatMap(({ hasPassed, stderr }) => (hasPassed ? [] : [stderr]))
}
