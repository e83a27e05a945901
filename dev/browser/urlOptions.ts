import { DEV_OPTION_NAMES, omitCommands, type DevOptions } from '../devOptions';

const STORAGE_KEY = 'devOptions';

/** Removes the dev parameters from the URL, so that a reload does not repeat a command. */
export function consumeUrlOptions(): DevOptions {
  const url = new URL(location.href);
  const options: DevOptions = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
  for (const name of DEV_OPTION_NAMES) {
    options[name] = url.searchParams.get(name) ?? options[name];
    url.searchParams.delete(name);
  }
  history.replaceState(null, '', url);
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(omitCommands(options)));
  return options;
}
