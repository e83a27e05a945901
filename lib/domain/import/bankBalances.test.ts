import { completeTask } from '../chunkedTask';
import { listBankBalances } from './bankBalances';
import { orderChronologically } from './rowChronology';

type RowFields = [day: number, amount: number, balance: number | null];

function listClosingBalances(...rows: RowFields[]) {
  const csvRows = rows.map(([day, amount, balance], index) => ({
    lineNumber: index + 1,
    date: `2027-05-0${day}`,
    amount,
    payee: '',
    memo: '',
    balance,
  }));
  const orderedRows = completeTask(orderChronologically(csvRows));
  return completeTask(listBankBalances(orderedRows)).map(({ balance }) => balance);
}

it('takes the last balance of each day', () => {
  expect(listClosingBalances([1, -10, 90], [1, -20, 70], [2, -5, 65])).toEqual([70, 65]);
});

it('reads a newest-first file of one day from its running balance', () => {
  expect(listClosingBalances([1, -20, 70], [1, -10, 90])).toEqual([70]);
});

it('reads a file whose days are newest first and whose rows within a day are not', () => {
  expect(listClosingBalances([2, -5, 65], [1, -10, 90], [1, -20, 70])).toEqual([70, 65]);
});

it('omits a day that states no balance', () => {
  expect(listClosingBalances([1, -10, null], [1, -20, 70], [2, -5, null])).toEqual([70]);
});

it('counts a row that was posted late on its own date', () => {
  expect(listClosingBalances([1, -10, 90], [3, -20, 70], [2, -5, 65], [4, -1, 64])).toEqual([
    90, 85, 65, 64,
  ]);
});
