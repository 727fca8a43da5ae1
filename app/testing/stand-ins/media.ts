import { phone } from "../phone";

function bytesAt(uri: string) {
  const bytes = phone.files.get(uri);
  if (!bytes) throw new Error(`No such file: ${uri}`);
  return bytes;
}

class Entry {
  readonly uri: string;
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }
}

class Directory extends Entry {
  get #files() {
    return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.#files.length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    for (const uri of this.#files) phone.files.delete(uri);
  }
}

class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }
  create() {
    phone.files.set(this.uri, new Uint8Array());
  }
  write(content: string | Uint8Array<ArrayBuffer>, { append = false } = {}) {
    const before = append ? [bytesAt(this.uri)] : [];
    const added = typeof content === "string" ? Buffer.from(content) : content;
    phone.files.set(this.uri, Buffer.concat([...before, added]));
  }
  async bytes() {
    return bytesAt(this.uri);
  }
  delete() {
    bytesAt(this.uri);
    phone.files.delete(this.uri);
  }
}

export const fileSystem = { Directory, File, Paths: { cache: { uri: "file:///cache" } } };

export const sharing = {
  shareAsync: async (uri: string) => void phone.sharedFiles.push(bytesAt(uri)),
};

export const imagePicker = {
  async launchImageLibraryAsync({ selectionLimit = 0 }) {
    const uris = phone.willPick.splice(0).slice(0, selectionLimit || undefined);
    if (uris.length === 0) return { canceled: true, assets: null };
    return { canceled: false, assets: uris.map((uri) => ({ uri, mimeType: "image/jpeg" })) };
  },
};

/** A JPEG after these bytes stands for a HEIC photo, and the server takes it for one. */
export const HEIC_HEADER = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic");

/** Saves a copy of the bytes, without that header: it decodes and resizes nothing. */
export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      release() {},
      async renderAsync() {
        const file = bytesAt(uri);
        const isHeic = HEIC_HEADER.every((byte, index) => byte === file[index]);
        const bytes = isHeic ? file.subarray(HEIC_HEADER.length) : file;
        const { bitmaps } = phone;
        bitmaps.most = Math.max(bitmaps.most, ++bitmaps.held);
        return {
          release: () => void bitmaps.held--,
          async saveAsync() {
            const copy = `file:///cache/${crypto.randomUUID()}`;
            phone.files.set(copy, bytes);
            return { uri: copy };
          },
        };
      },
    }),
  },
};
