import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Writes a file where native modules leave their output, and gives its URI. */
export function writeToCache(phone, extension, content) {
  const path = join(phone.folders.cache, `${randomUUID()}.${extension}`);
  fs.writeFileSync(path, content);
  return pathToFileURL(path).href;
}

/** Throws for a bare path, as the native modules do. */
export const readUri = (uri) => fs.readFileSync(fileURLToPath(uri));

/** expo-file-system on real folders. What is synchronous or throws on a phone is so here. */
export function fileSystemFakes({ phone, step, syncStep }) {
  class Entry {
    constructor(parent, ...names) {
      this.path = join(fileURLToPath(parent.uri ?? parent), ...names);
      if (!this.path.startsWith(phone.root)) throw new Error(`Missing permission for ${this.path}`);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get name() {
      return basename(this.path);
    }
    get exists() {
      return syncStep('file exists', () => fs.existsSync(this.path));
    }
  }

  class File extends Entry {
    get size() {
      return fs.statSync(this.path).size;
    }
    get lastModified() {
      return fs.statSync(this.path).mtimeMs;
    }
    base64() {
      return step('file read', () => fs.readFileSync(this.path, 'base64'));
    }
    write(bytes) {
      syncStep('file write', () => {
        fs.writeFileSync(this.path, phone.isFull ? bytes.subarray(0, 10) : bytes);
        if (phone.isFull) throw new Error('No space left on device');
      });
    }
    delete() {
      syncStep('file delete', () => fs.unlinkSync(this.path));
    }
    move(destination, { overwrite } = {}) {
      return step('file move', () => {
        if (!overwrite && fs.existsSync(destination.path)) throw new Error('Destination already exists');
        fs.renameSync(this.path, destination.path);
        this.path = destination.path;
      });
    }
  }

  class Directory extends Entry {
    create({ idempotent, intermediates } = {}) {
      if (!fs.existsSync(this.path))
        syncStep('file folder', () => fs.mkdirSync(this.path, { recursive: intermediates }));
      else if (!idempotent) throw new Error('The directory already exists');
    }
    list() {
      return syncStep('file list', () => fs.readdirSync(this.path).map((name) => new File(this, name)));
    }
  }

  const folder = (name) => new Directory(pathToFileURL(phone.folders[name]).href);
  return {
    'expo-file-system': { File, Directory, Paths: { document: folder('document'), cache: folder('cache') } },
  };
}
