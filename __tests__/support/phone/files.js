import { Buffer } from 'node:buffer';

/** `cache` maps a uri to its content, `shared` lists the texts shared, `toPick` is picked next. */
export const files = { cache: new Map(), shared: [], toPick: null, shareError: null };

export function resetFiles() {
  Object.assign(files, { cache: new Map(), shared: [], toPick: null, shareError: null });
}

class File {
  constructor(folderOrUri, name) {
    this.uri = name ? `cache/${name}` : folderOrUri;
    this.name = this.uri.split('/')[1];
  }
  get size() {
    return Buffer.byteLength(files.cache.get(this.uri));
  }
  create() {
    files.cache.set(this.uri, '');
  }
  write(text) {
    files.cache.set(this.uri, text);
  }
  delete() {
    files.cache.delete(this.uri);
  }
  async arrayBuffer() {
    return Uint8Array.from(Buffer.from(files.cache.get(this.uri))).buffer;
  }
}

export const fileSystem = {
  File,
  Paths: { cache: { list: () => [...files.cache.keys()].map((uri) => new File(uri)) } },
};

export const sharing = {
  async shareAsync(uri) {
    if (files.shareError) throw files.shareError;
    files.shared.push(files.cache.get(uri));
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (files.toPick === null) return { canceled: true, assets: null };
    const uri = 'cache/DocumentPicker/picked.json';
    files.cache.set(uri, files.toPick);
    return { canceled: false, assets: [{ uri }] };
  },
};
