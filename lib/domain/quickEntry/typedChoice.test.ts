import { matchOptions } from './typedChoice';

function matchLabels(labels: string[], text: string) {
  const options = labels.map((label) => ({ value: label, label }));
  return matchOptions(options, text).map(({ label }) => label);
}

it('ranks an exact label, then a prefix, then a later word', () => {
  expect(matchLabels(['Child care', 'Car loan', 'Car'], 'car')).toEqual([
    'Car',
    'Car loan',
    'Child care',
  ]);
});

it('does not match inside a word', () => {
  expect(matchLabels(['Carpets'], 'pets')).toEqual([]);
});

it('ignores case and accents', () => {
  expect(matchLabels(['Cafés'], 'CAFE')).toEqual(['Cafés']);
});

it('returns every option in order for blank text', () => {
  expect(matchLabels(['Rent', 'Eating out'], ' ')).toEqual(['Rent', 'Eating out']);
});
