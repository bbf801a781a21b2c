import type { ImportReport } from '@b2b/domain';
import type { Database, Queryable, Transaction } from '../database/types';
import { Refusal } from '../http/refusal';
import { ProblemList } from './ProblemList';
import type { Row } from './readRows';
import { type CsvUpload, readSheet, type SheetFormat } from './readSheet';

const PROBLEMS_SPELLED_OUT = 5;

/** What the rows would change. */
export interface Plan {
  counts: Pick<ImportReport, 'created' | 'updated' | 'unchanged'>;
  apply(tx: Transaction): Promise<void>;
}

export interface Importer<Values> extends SheetFormat {
  /** Keeps what `plan` reads from changing until the plan is applied. */
  lock(tx: Transaction): void;
  plan(db: Queryable, rows: readonly Row<Values>[], problems: ProblemList): Promise<Plan>;
}

function refusalOf(report: ImportReport): Refusal {
  const first = report.problems.slice(0, PROBLEMS_SPELLED_OUT).map(problem => problem.message);
  const more = report.problemCount - first.length;
  const sentences = ['Nothing was imported', ...first, ...(more > 0 ? [`${more} more`] : [])];
  return new Refusal('import_refused', report, `${sentences.join('. ')}.`);
}

/** A preview reports its problems. A real import with any is refused, and changes nothing. */
export async function runImport<Values>(
  db: Database,
  importer: Importer<Values>,
  upload: CsvUpload & { dryRun: boolean },
): Promise<ImportReport> {
  const problems = new ProblemList();
  const { rows, preview } = await readSheet<Values>(upload, importer, problems);
  const reportOn = ({ counts }: Plan): ImportReport => ({
    ...counts,
    ...preview,
    problems: problems.describe(preview.columns),
    problemCount: problems.count,
  });

  if (upload.dryRun || problems.count > 0) {
    const report = reportOn(await importer.plan(db, rows, problems));
    if (upload.dryRun) return report;
    throw refusalOf(report);
  }
  return db.transact(async tx => {
    importer.lock(tx);
    const plan = await importer.plan(tx, rows, problems);
    if (problems.count > 0) throw refusalOf(reportOn(plan));
    await plan.apply(tx);
    return reportOn(plan);
  });
}
