export type FileKind = 'image' | 'csv';

/** What `FormData.append` takes: a `File` in a browser, a `{ uri, name, type, size }` on a phone. */
export type PickedFile = Blob & { name: string };
