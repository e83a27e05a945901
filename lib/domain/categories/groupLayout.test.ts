import { appendBlankDraft, createGroupFormSchema, toFiftyThirtyTwentyDrafts } from './groupLayout';

const BILLS = { id: 'bills', name: 'Bills', percentText: '60', categoryIds: ['rent'] };
const WANTS = { id: 'wants', name: 'wants', percentText: '40', categoryIds: ['fun'] };

it.each([
  ['39', false],
  ['40', true],
  ['41', false],
])('accepts custom percentages of 60 and %s: %s', (percentText, isExpected) => {
  const groups = [BILLS, { ...WANTS, percentText }];

  expect(createGroupFormSchema('custom').safeParse({ groups }).success).toBe(isExpected);
});

it('ignores the percentages in the envelope method', () => {
  expect(createGroupFormSchema('envelope').safeParse({ groups: [BILLS] }).success).toBe(true);
});

it('preserves a group with a 50/30/20 name and moves the other categories to Needs', () => {
  expect(toFiftyThirtyTwentyDrafts([BILLS, WANTS])).toMatchObject([
    { name: 'Needs', percentText: '50', categoryIds: ['rent'] },
    { name: 'Wants', percentText: '30', categoryIds: ['fun'], id: 'wants' },
    { name: 'Savings', percentText: '20', categoryIds: [] },
  ]);
});

it('gives a blank draft an unused id after another was removed', () => {
  const [, remainingDraft] = appendBlankDraft(appendBlankDraft([]));

  const [, newDraft] = appendBlankDraft([remainingDraft]);

  expect(newDraft.id).not.toBe(remainingDraft.id);
});
