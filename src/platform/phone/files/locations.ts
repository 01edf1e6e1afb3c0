import { Directory, File, Paths } from 'expo-file-system'

const OWN_NAME = /^\w[\w.-]*$/

/** The plugin `with-downloads` keeps this folder out of backups by its name. */
function partsOf(path: string): (Directory | string)[] {
  const names = path.split('/').filter(Boolean)
  if (!names.every((name) => OWN_NAME.test(name))) throw new Error(`Not a download's path: ${path}`)
  return [Paths.document, 'downloads', ...names]
}

export const fileAt = (path: string) => new File(...partsOf(path))
export const folderAt = (path: string) => new Directory(...partsOf(path))

export function discard(entry: File | Directory) {
  if (entry.exists) entry.delete()
}

/** iOS makes a file name of a task's id, so it cannot hold a slash. */
export const taskIdOf = (path: string) => path.replaceAll('/', '+')
export const pathOf = (taskId: string) => taskId.replaceAll('+', '/')

export function isWithin(folder: string, path: string): boolean {
  return folder.split('/').every((name, depth) => name === '' || name === path.split('/')[depth])
}
