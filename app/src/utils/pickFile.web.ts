import { limits } from '@b2b/domain';
import { type FileKind, imageTypes, type PickedFile } from './pickedFile';

const accepted: Record<FileKind, string> = {
  image: Object.keys(imageTypes).join(),
  csv: '.csv,.tsv,.txt,text/csv',
};

/** A browser fails to send a file that was saved again after it was chosen, so it sends a copy. */
async function copyOf(file: File): Promise<File> {
  const isSendable = file.size <= limits.csvBytes;
  return isSendable ? new File([await file.arrayBuffer()], file.name, { type: file.type }) : file;
}

/** Asks for one file; null when the user backs out. */
export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: accepted[kind], hidden: true });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? copyOf(file) : null);
      input.remove();
    };
    input.click();
  });
}
