import { serverUrl } from './serverUrl';

/** The server names an image by its path. */
export function imageUrl(path: string | null): string | null {
  return path && serverUrl + path;
}
