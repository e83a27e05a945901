/** Applied once, on the launch that follows setting them. */
const COMMAND_NAMES = [
  'reset',
  'sample',
  'currency',
  'method',
  'appLock',
  'transactions',
  'database',
] as const;

/** Persisted across reloads until they are set again. An empty value restores the default. */
const PREFERENCE_NAMES = [
  'today',
  'billing',
  'statement',
  'notifications',
  'authentication',
] as const;

export const DEV_OPTION_NAMES = [...COMMAND_NAMES, ...PREFERENCE_NAMES];

export type DevOptions = Partial<Record<(typeof DEV_OPTION_NAMES)[number], string>>;

export function omitCommands(options: DevOptions): DevOptions {
  return Object.fromEntries(PREFERENCE_NAMES.map((name) => [name, options[name]]));
}
