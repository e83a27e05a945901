export type BackupProblem = 'notBackup' | 'truncated' | 'altered' | 'newerVersion' | 'tooLarge';

/** Stops the reading or writing of a backup. Services return its `problem` as data. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}
