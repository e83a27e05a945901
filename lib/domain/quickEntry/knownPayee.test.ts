import { toPayeeKey } from '../payeeKey';
import { findPayeeCompletion, type KnownPayee } from './knownPayee';

function completeText(payees: string[], text: string) {
  const knownPayees = payees.map((payee) => ({ payee, payeeKey: toPayeeKey(payee) }) as KnownPayee);
  return findPayeeCompletion(knownPayees, text)?.payee;
}

it('completes a prefix to the first payee that starts with it', () => {
  expect(completeText(['Parking Meter', 'Megamart'], 'me')).toBe('Megamart');
});

it('prefers an exact payee to a longer one', () => {
  expect(completeText(['Shell Beach Cafe', 'Shell'], 'shell')).toBe('Shell');
});

it('does not complete text that ends with a space', () => {
  expect(completeText(['Bean Cart'], 'Bean ')).toBeUndefined();
});

it('does not add a store number to a fully typed name', () => {
  expect(completeText(['MEGAMART #0412'], 'Megamart')).toBeUndefined();
});
