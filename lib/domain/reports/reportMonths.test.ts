import { parseReportMonth } from './reportMonths';

it('accepts a valid month', () => {
  expect(parseReportMonth('2026-12', '2027-05-15')).toBe('2026-12');
});

it.each([undefined, '', 'May', '2027-13', '1969-12'])('uses the current month for %j', (text) => {
  expect(parseReportMonth(text, '2027-05-15')).toBe('2027-05');
});
