export type FileKind = 'image' | 'csv';

/** What `FormData.append` takes: a `File` in a browser, a `{ uri, name, type, size }` on a phone. */
export type PickedFile = Blob & { name: string };

/** The images that the server reads: each media type, with the name that iOS has for it. */
export const imageTypes = {
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'image/webp': 'org.webmproject.webp',
  'image/gif': 'com.compuserve.gif',
  'image/avif': 'public.avif',
};
