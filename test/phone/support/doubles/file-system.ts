import { posix } from 'node:path'
import { handset } from '../handset'

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' }

export const pathOfUri = (uri: string) => decodeURI(uri.replace('file://', '')).replace(/\/$/, '')
const under = (folder: string, paths) => [...paths].filter((path) => `${path}/`.startsWith(`${folder}/`))

export function writeFile(path: string, bytes: Uint8Array) {
  if (!handset.folders.has(posix.dirname(path))) throw new Error(`ENOENT: no folder for ${path}`)
  if (bytes.length - (handset.files.get(path)?.length ?? 0) > handset.freeBytes) {
    throw new Error('write failed: ENOSPC (No space left on device)')
  }
  handset.files.set(path, bytes)
}

class Entry {
  constructor(...parts) {
    this.path = posix.join(...parts.map((part) => part.path ?? pathOfUri(part)))
  }
  get name() {
    return posix.basename(this.path)
  }
  get parentDirectory() {
    return new Directory(posix.dirname(this.path))
  }
  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.path}: it does not exist`)
    for (const path of under(this.path, handset.files.keys())) handset.files.delete(path)
    for (const path of under(this.path, handset.folders)) handset.folders.delete(path)
  }
}

export class Directory extends Entry {
  get uri() {
    return `file://${encodeURI(this.path)}/`
  }
  get exists() {
    return handset.folders.has(this.path)
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Unable to create ${this.path}: it already exists`)
    if (this.exists) return
    if (!this.parentDirectory.exists) {
      if (!intermediates) throw new Error(`Unable to create ${this.path}: no parent`)
      this.parentDirectory.create({ intermediates })
    }
    handset.folders.add(this.path)
  }
  list() {
    if (!this.exists) throw new Error(`Unable to list ${this.path}`)
    const children = (paths) => [...paths].filter((path) => posix.dirname(path) === this.path)
    return [
      ...children(handset.folders).map((path) => new Directory(path)),
      ...children(handset.files.keys()).map((path) => new File(path)),
    ]
  }
  rename(name: string) {
    const target = posix.join(posix.dirname(this.path), name)
    const files = under(this.path, handset.files.keys()).map((path) => [path, handset.files.get(path)])
    this.delete()
    handset.folders.add(target)
    for (const [path, bytes] of files) handset.files.set(path.replace(this.path, target), bytes)
    this.path = target
  }
}

export class File extends Entry {
  get uri() {
    return `file://${encodeURI(this.path)}`
  }
  get exists() {
    return handset.files.has(this.path)
  }
  get size() {
    return handset.files.get(this.path)?.length ?? 0
  }
  bytesSync() {
    if (!this.exists) throw new Error(`ENOENT: ${this.path}`)
    return handset.files.get(this.path)
  }
  textSync() {
    return Buffer.from(this.bytesSync()).toString()
  }
  writeSync(content) {
    writeFile(this.path, Buffer.from(content))
  }
  async write(content) {
    this.writeSync(content)
  }
  moveSync(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.path} already exists`)
    handset.files.set(target.path, this.bytesSync())
    this.delete()
    this.path = target.path
  }
  /** As Quick Look does, and as an Android phone without an ebook reader. */
  async canPreview() {
    return this.exists && this.path.endsWith('.pdf')
  }
  async preview() {
    if (!(await this.canPreview())) throw new Error(`No preview for ${this.path}`)
  }
  open() {
    const { path } = this
    const bytes = this.bytesSync()
    return {
      offset: 0,
      writeBytesSync(more) {
        writeFile(path, Buffer.concat([handset.files.get(path).subarray(0, this.offset), more]))
        this.offset += more.length
      },
      async readBytes(length) {
        return Uint8Array.from(bytes.subarray(this.offset, this.offset + length))
      },
      close() {},
    }
  }
}

export const Paths = {
  get document() {
    return new Directory('/app/documents')
  },
  get cache() {
    return new Directory('/app/cache')
  },
  get availableDiskSpace() {
    return handset.freeBytes
  },
}
