/** The database file was written by a later version of the app. */
export class NewerDatabaseError extends Error {
  constructor(userVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${userVersion}`);
  }
}
