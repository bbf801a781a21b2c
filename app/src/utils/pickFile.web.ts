import type { FileKind, PickedFile } from './pickedFile';

const accepted: Record<FileKind, string> = { image: 'image/*', csv: '.csv,.tsv,.txt,text/csv' };

/** Asks for one file; null when the user backs out. */
export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: accepted[kind], hidden: true });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.click();
  });
}
