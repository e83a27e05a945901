import { shiftDate } from './calendar';
import type { Random } from './createRandom';
import { getRowAmount, type BankLine, type Model } from './model';
import { getRuleDate, usesAccount } from './modelRules';
import type { Simulation } from './simulation';

function countThousandthsPerUnit(model: Model) {
  return 10 ** (3 - model.minorUnitDigits);
}

export function getLineAmount(model: Model, line: BankLine) {
  return line.thousandths / countThousandthsPerUnit(model);
}

export function getBankKey({ accountId, date, payee, thousandths }: BankLine) {
  return [accountId, date, payee, thousandths].join();
}

/** Lists what a bank could report for the ledger's rows, its transfers and its next occurrences. */
function listKnownPayments(model: Model, accountId: string) {
  const getSign = (source: { accountId: string }) => (source.accountId === accountId ? 1 : -1);
  return [
    ...model.rows
      .filter(({ payee }) => payee !== 'Balance adjustment')
      .slice(-12)
      .map((row) => ({
        date: row.date,
        payee: row.payee,
        amount: getSign(row) * getRowAmount(row),
      })),
    ...model.rules
      .filter((rule) => usesAccount(rule, accountId))
      .map((rule) => ({
        date: getRuleDate(rule, rule.nextIndex),
        payee: rule.payee,
        amount: getSign(rule) * rule.amount,
      })),
  ];
}

/** Mixes lines of earlier statements, lines near what the ledger has, and unrelated lines. */
export function pickStatementLines(
  { model, bankLines }: Simulation,
  random: Random,
  accountId: string,
) {
  const { pickItem, pickInteger, pickAmount, pickDate, pickPayee, pickBoolean } = random;
  const knownPayments = listKnownPayments(model, accountId);
  const newLines = Array.from({ length: pickInteger(1, 5) }, () => {
    const unrelatedPayment = { date: pickDate(), payee: pickPayee(), amount: pickAmount() };
    const { date, payee, amount } = pickItem([unrelatedPayment, ...knownPayments]);
    return {
      accountId,
      date: shiftDate(date, pickItem([0, pickInteger(-8, 8)])),
      payee,
      thousandths: pickItem([amount, amount, pickAmount()]) * countThousandthsPerUnit(model),
    };
  });
  const repeatedLines = bankLines
    .filter((line) => line.accountId === accountId && Number.isInteger(getLineAmount(model, line)))
    .filter(pickBoolean);
  bankLines.push(...newLines);
  return [...repeatedLines, ...newLines].sort((left, right) => left.date.localeCompare(right.date));
}

export function formatStatement(lines: BankLine[], memos: string[]) {
  const texts = lines.map(({ date, payee, thousandths }, index) =>
    [date, payee, (thousandths / 1000).toFixed(3), memos[index]].join(),
  );
  return ['Date,Payee,Amount,Memo', ...texts].join('\n');
}
