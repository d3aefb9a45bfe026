const CACHE = 'file:///cache/';
const DOCUMENTS = 'file:///documents/';

/** The phone's files, in memory, by address. */
export function createDisk() {
  const files = new Map();
  return {
    files,
    read(uri) {
      if (!files.has(uri)) throw new Error(`There is no file at ${uri}`);
      return files.get(uri);
    },
    addToCache(name, content) {
      files.set(CACHE + name, content);
      return CACHE + name;
    },
  };
}

/** The native half of expo-file-system. A folder exists while it holds a file. */
export function fileSystem({ files, read }) {
  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {
      if (!this.uri.startsWith('file:///')) throw new Error(`${this.uri} is not a file's address`);
    }
  }

  class FileSystemFile extends Entry {
    get exists() {
      return files.has(this.uri);
    }
    write(content) {
      files.set(this.uri, content);
    }
    async copy(target) {
      files.set(target.uri, read(this.uri));
    }
    async move(target) {
      await this.copy(target);
      this.delete();
      this.uri = target.uri;
    }
    delete() {
      files.delete(this.uri);
    }
  }

  const within = (folder) => [...files.keys()].filter((uri) => uri.startsWith(folder.uri));

  class FileSystemDirectory extends Entry {
    constructor(uri) {
      super(uri.replace(/\/?$/, '/'));
    }
    get exists() {
      return within(this).length > 0;
    }
    create() {}
    listAsRecords() {
      const names = new Set(within(this).map((uri) => uri.slice(this.uri.length).match(/^[^/]+\/?/)[0]));
      return [...names].map((name) => ({ uri: this.uri + name, isDirectory: name.endsWith('/') }));
    }
    delete() {
      within(this).forEach((uri) => files.delete(uri));
    }
  }

  return { cacheDirectory: CACHE, documentDirectory: DOCUMENTS, FileSystemFile, FileSystemDirectory };
}
