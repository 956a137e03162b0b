import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { device } from './device';

/**
 * `cache` and `documents` map a uri to its content, as do `content` for Android's document providers
 * and `hostCache` for Expo Go's own cache. `shared` lists the texts shared, and `toPick` is picked
 * next. `beforeWrite()` may throw.
 */
export const files = {};

export function resetFiles() {
  Object.assign(files, {
    cache: new Map(),
    documents: new Map(),
    content: new Map(),
    hostCache: new Map(),
    shared: [],
    toPick: null,
    shareError: null,
    beforeWrite() {},
  });
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get volume() {
    const [name] = this.uri.split(/[:/]/);
    if (name === 'hostCache') throw new Error("Missing 'READ' permission for accessing the file.");
    return files[name];
  }
}

class File extends Entry {
  get exists() {
    return this.volume.has(this.uri);
  }
  get size() {
    return Buffer.byteLength(this.volume.get(this.uri));
  }
  create() {
    this.write('');
  }
  write(content) {
    files.beforeWrite();
    this.volume.set(this.uri, content);
  }
  delete() {
    this.volume.delete(this.uri);
  }
  async text() {
    return this.volume.get(this.uri);
  }
  async arrayBuffer() {
    return Uint8Array.from(Buffer.from(this.volume.get(this.uri))).buffer;
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  /** A file in a subfolder stands for that folder, and has its name. */
  list() {
    const nameIn = (uri) => uri.slice(this.uri.length + 1).split('/')[0];
    return [...this.volume.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => Object.assign(new File(uri), { name: nameIn(uri) }));
  }
}

export const fileSystem = {
  Directory,
  File,
  Paths: { cache: new Directory('cache'), document: new Directory('documents') },
};

export const sharing = {
  async shareAsync(uri) {
    if (files.shareError) throw files.shareError;
    files.shared.push(files.cache.get(uri));
  },
};

/** iOS always makes a copy. Android's goes to the cache of the installed app, which may be Expo Go. */
function placeOfPick(isCopied) {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !isCopied) return { volume: 'content', uri: 'content://downloads/document/1' };
  const volume = isAndroid && device.isExpoGo ? 'hostCache' : 'cache';
  return { volume, uri: `${volume}/DocumentPicker/picked.json` };
}

export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    if (files.toPick === null) return { canceled: true, assets: null };
    const { volume, uri } = placeOfPick(copyToCacheDirectory);
    files[volume].set(uri, files.toPick);
    return { canceled: false, assets: [{ uri }] };
  },
};
