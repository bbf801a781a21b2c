import { fillIn, type ImportProblem, importProblemMessages, type ImportReport } from '@b2b/domain';

const PROBLEMS_LISTED = 100;
const SHOWN_LENGTH = 200;

export type Finding = Pick<ImportProblem, 'kind'> &
  Partial<Omit<ImportProblem, 'header' | 'message'>>;

export function shortened(text: string): string {
  return text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text;
}

function describe(finding: Finding, columns: ImportReport['columns']): ImportProblem {
  const { row = null, column = null } = finding;
  const header = (column && columns[column]) ?? null;
  const value = finding.value ? shortened(finding.value) : null;
  const place = [
    row === null ? 'File' : `Row ${row}`,
    column && `column ${header ?? column}`,
    value && `"${value}"`,
  ];
  const cause = fillIn(importProblemMessages[finding.kind], finding);
  const message = `${place.filter(Boolean).join(', ')}: ${cause}`;
  return { ...finding, row, column, header, value, message };
}

/** Counts all problems of a file, and keeps those of its first rows. */
export class ProblemList {
  count = 0;
  private findings: Finding[] = [];

  add(finding: Finding): void {
    this.count++;
    if (this.findings.push(finding) > 2 * PROBLEMS_LISTED) this.findings = this.earliest();
  }

  describe(columns: ImportReport['columns']): ImportProblem[] {
    return this.earliest().map(finding => describe(finding, columns));
  }

  private earliest(): Finding[] {
    return this.findings.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)).slice(0, PROBLEMS_LISTED);
  }
}
