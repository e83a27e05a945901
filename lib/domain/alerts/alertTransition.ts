import type { IsoDate } from '../dates/dates';
import type { Account } from '../ledger/account';
import type { BalanceWarning } from './balanceWarning';

type AlertState = Pick<Account, 'lastAlertState' | 'notifiedShortfallDate'>;

type Evaluation = { warning: BalanceWarning | null; today: IsoDate; alertsEnabled: boolean };

type AlertTransition = AlertState & {
  /** True at the one evaluation that notifies the warning. */
  isNewWarning: boolean;
};

/**
 * The current balance and the projection have separate state, so that a notified projection does
 * not suppress the notification of the real drop.
 */
export function getAlertTransition(
  state: AlertState,
  { warning, today, alertsEnabled }: Evaluation,
): AlertTransition {
  // A projection stays unrecorded while alerts are off, so it notifies when they are turned on.
  if (warning === null || (warning.kind === 'projected' && !alertsEnabled))
    return { lastAlertState: 'ok', notifiedShortfallDate: null, isNewWarning: false };

  const hasDatePassed = state.notifiedShortfallDate !== null && state.notifiedShortfallDate < today;
  const notifiedShortfallDate = hasDatePassed ? null : state.notifiedShortfallDate;
  if (warning.kind === 'current')
    return {
      lastAlertState: 'below',
      notifiedShortfallDate,
      isNewWarning: state.lastAlertState === 'ok',
    };
  return {
    lastAlertState: 'ok',
    notifiedShortfallDate: notifiedShortfallDate ?? warning.date,
    isNewWarning: notifiedShortfallDate === null,
  };
}
