import { isBackupReminderDue } from './backupReminder';

it.each([
  ['is not due 29 days after onboarding', null, '2027-05-02', false],
  ['is due 30 days after onboarding', null, '2027-05-01', true],
  ['is due 30 days after a backup', '2027-05-01', '2027-01-01', true],
  ['is postponed by a backup', '2027-05-20', '2027-01-01', false],
  ['is postponed by a dismissal', '2027-01-01', '2027-05-20', false],
])('%s', (_title, lastBackupDate, backupReminderBaseDate, expected) => {
  expect(isBackupReminderDue({ lastBackupDate, backupReminderBaseDate }, '2027-05-31')).toBe(
    expected,
  );
});
