import { USD_NOTATION } from '@/test/amountNotation';
import { createCategoryFormSchema } from './categoryInput';

const schema = createCategoryFormSchema(USD_NOTATION, ['Café']);
const VALUES = { name: 'Pets', icon: 'paw', groupId: 'needs', targetAmount: '' };

it('refuses a name that differs from a taken one only in case and accents', () => {
  expect(schema.safeParse({ ...VALUES, name: 'CAFE' }).success).toBe(false);
});

it('refuses a negative target', () => {
  expect(schema.safeParse({ ...VALUES, targetAmount: '-5' }).success).toBe(false);
});

it.each(['', '0'])('reads the target "%s" as no target', (targetAmount) => {
  expect(schema.parse({ ...VALUES, targetAmount }).targetAmount).toBeNull();
});
