import { type ColumnChoices, type ImportReport, importReportSchema } from '@b2b/domain';
import { useRef, useState } from 'react';
import { hasCode, toApiError } from '../../services/apiError';
import type { Upload } from '../../services/client';
import type { PickedFile } from '../../utils/pickedFile';

/** A file, and how to read it. */
export interface Source {
  file: PickedFile;
  encoding: string;
  columns: ColumnChoices;
}

export type SendImport = (
  request: Upload & { query: { dryRun: boolean }; body: Omit<Source, 'file'> },
) => Promise<ImportReport>;

export interface ImportState {
  source?: Source;
  /** While a request is under way: whether it only previews, and the share that has been sent. */
  progress?: { dryRun: boolean; sent: number };
  report?: ImportReport;
  error?: unknown;
  finished?: boolean;
}

interface Import extends ImportState {
  /** Previews or imports. It gives the state that this ended in. */
  run: (source: Source, dryRun: boolean) => Promise<ImportState>;
}

/** A refused import carries the same report as a preview with problems. */
function failureOf(error: unknown): ImportState {
  const report = importReportSchema.safeParse(toApiError(error).details).data;
  return hasCode(error, 'import_refused') && report ? { report } : { error };
}

export function useImport(send: SendImport): Import {
  const [state, setState] = useState<ImportState>({});
  const runs = useRef(0);

  async function run(source: Source, dryRun: boolean): Promise<ImportState> {
    const { file, ...body } = source;
    const thisRun = ++runs.current;
    // A slow preview must not overwrite that of a later choice.
    const show = (next: ImportState): void => {
      if (thisRun !== runs.current) return;
      setState(last => ({
        source,
        report: last.source?.file === file ? last.report : undefined,
        ...next,
      }));
    };
    const onProgress = (sent: number): void => show({ progress: { dryRun, sent } });
    onProgress(0);
    const outcome = await send({ file, body, query: { dryRun }, onProgress }).then(
      (report): ImportState => ({ report, finished: !dryRun }),
      failureOf,
    );
    show(outcome);
    // The last word on progress can come after the reply.
    if (thisRun === runs.current) runs.current++;
    return outcome;
  }

  return { ...state, run };
}
