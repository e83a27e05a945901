import { formatRecoveryCode, recoveryCodeSchema } from './recoveryCode';

const KEY = Uint8Array.from({ length: 16 }, (_, index) => index * 17);
const CODE = '008J-4CT4-ANK7-F24S-NAXW-SQFE-ZY20-EXCV';

it('formats a key as eight groups of four characters', () => {
  expect(formatRecoveryCode(KEY)).toBe(CODE);
});

it.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')} `],
  ['no separators', CODE.replaceAll('-', '')],
  ['en dashes', CODE.replaceAll('-', '–')],
  ['O for 0', CODE.replaceAll('0', 'O')],
  ['l for 1', CODE.replaceAll('1', 'l')],
  ['I for 1', CODE.replaceAll('1', 'I')],
  ['U for V', CODE.replaceAll('V', 'U')],
])('accepts a code typed with %s', (_description, text) => {
  expect(recoveryCodeSchema.parse(text)).toEqual(KEY);
});

it('reports a changed character as a typo', () => {
  const { error } = recoveryCodeSchema.safeParse(`Z${CODE.slice(1)}`);

  expect(error?.issues[0].message).toMatch(/typo/);
});

it('reports a missing character with the expected length', () => {
  const { error } = recoveryCodeSchema.safeParse(CODE.slice(1));

  expect(error?.issues[0].message).toMatch(/32/);
});
