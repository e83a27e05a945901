const FILE_URI_PATTERN = /^(file|content):\/\//;

/** Sends a file from "Open with Tallyfern" to Import, and leaves every other link as it is. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  // The router decodes a parameter twice, and a content provider needs its URI unchanged.
  return `/import?uri=${encodeURIComponent(encodeURIComponent(path))}`;
}
