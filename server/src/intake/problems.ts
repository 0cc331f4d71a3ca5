import { OperatorError } from "../operator-error";

const MAX_LISTED_PROBLEMS = 50;
/** A cause may quote a cell of any length. */
const MAX_CAUSE_LENGTH = 500;

export interface Problem {
  fileName: string;
  rowNumber?: number;
  column?: string;
  cause: string;
}

export type TableProblem = Omit<Problem, "fileName">;

/** Replaces control characters, so that a quoted cell cannot send commands to a terminal. */
export function formatProblem({ fileName, rowNumber, column, cause }: Problem): string {
  const location = [fileName, rowNumber && `row ${rowNumber}`, column && `column ${column}`];
  return `${location.filter(Boolean).join(", ")}: ${cause}`.replace(/\p{Cc}/gu, "\uFFFD");
}

export class ImportError extends OperatorError {
  constructor(
    readonly problems: Problem[],
    problemCount = problems.length,
  ) {
    const unlistedCount = problemCount - problems.length;
    const lines = problems.map(formatProblem);
    if (unlistedCount > 0) lines.push(`…and ${unlistedCount} more.`);
    super([...lines, "Nothing was imported."].join("\n"));
  }
}

export function createFileError(fileName: string, cause: string, rowNumber?: number): ImportError {
  return new ImportError([{ fileName, rowNumber, cause }]);
}

/** Counts every problem and keeps the first few, so a file of bad rows costs no memory. */
export class ProblemList {
  private readonly problems: Problem[] = [];
  private problemCount = 0;

  addProblem(problem: Problem): void {
    this.problemCount++;
    if (this.problems.length === MAX_LISTED_PROBLEMS) return;
    this.problems.push({ ...problem, cause: problem.cause.slice(0, MAX_CAUSE_LENGTH) });
  }

  isEmpty(): boolean {
    return this.problemCount === 0;
  }

  assertEmpty(): void {
    if (!this.isEmpty()) throw new ImportError(this.problems, this.problemCount);
  }
}
