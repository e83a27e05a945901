import { findSeriesStartDate, listPaymentSeries } from './paymentSeries';

/** Takes dates oldest first and returns payments newest first. */
function buildPayments(dates: readonly string[], amounts: readonly number[] = []) {
  return dates.map((date, index) => ({ date, amount: amounts[index] ?? -35_00 })).reverse();
}

function listFrequencies(payments: ReturnType<typeof buildPayments>) {
  return listPaymentSeries(payments).map(({ frequency }) => frequency);
}

const MONTHLY_DATES = ['2027-04-14', '2027-05-14', '2027-06-14'];

describe('listPaymentSeries', () => {
  it.each([
    ['weekly', ['2027-05-03', '2027-05-10', '2027-05-17']],
    ['biweekly', ['2027-04-02', '2027-04-15', '2027-04-30']],
    ['monthly', ['2027-04-01', '2027-05-03', '2027-06-01']],
    ['yearly', ['2025-03-10', '2026-03-12', '2027-03-10']],
  ])('detects a %s series', (frequency, dates) => {
    expect(listFrequencies(buildPayments(dates))).toEqual([frequency]);
  });

  it('requires three payments', () => {
    expect(listFrequencies(buildPayments(MONTHLY_DATES.slice(1)))).toEqual([]);
  });

  it('rejects irregular dates', () => {
    expect(listFrequencies(buildPayments(['2027-04-01', '2027-04-19', '2027-06-01']))).toEqual([]);
  });

  it('accepts a bill whose amount varies moderately', () => {
    expect(listFrequencies(buildPayments(MONTHLY_DATES, [-140_00, -155_00, -170_00]))).toEqual([
      'monthly',
    ]);
  });

  it('rejects irregular amounts', () => {
    expect(listFrequencies(buildPayments(MONTHLY_DATES, [-160_00, -400_00, -350_00]))).toEqual([]);
  });

  it('tolerates a missed period before the latest three', () => {
    expect(listFrequencies(buildPayments(['2027-02-14', ...MONTHLY_DATES]))).toEqual(['monthly']);
  });

  it('rejects three regular purchases that follow irregular ones', () => {
    const dates = ['2027-04-08', '2027-04-23', '2027-05-03', '2027-05-10', '2027-05-17'];

    expect(listFrequencies(buildPayments(dates))).toEqual([]);
  });

  it('finds a subscription among other purchases from its payee', () => {
    const payments = buildPayments(
      ['2027-04-14', '2027-04-20', '2027-05-14', '2027-06-02', '2027-06-14'],
      [-35_00, -81_20, -35_00, -12_45, -35_00],
    );

    expect(listPaymentSeries(payments)).toEqual([
      { frequency: 'monthly', payments: buildPayments(MONTHLY_DATES) },
    ]);
  });

  it('reads pay on the 1st and the 15th as two monthly series', () => {
    const dates = ['2027-03', '2027-04', '2027-05'].flatMap((month) => [
      `${month}-01`,
      `${month}-15`,
    ]);

    expect(listFrequencies(buildPayments(dates))).toEqual(['monthly', 'monthly']);
  });
});

describe('findSeriesStartDate', () => {
  it('ignores a latest payment that was delayed', () => {
    const payments = buildPayments(['2027-03-01', '2027-04-01', '2027-05-03']);

    expect(findSeriesStartDate({ frequency: 'monthly', payments })).toBe('2027-04-01');
  });

  it('starts a month-end series on a 31st', () => {
    const payments = buildPayments(['2027-02-28', '2027-03-31', '2027-04-30']);

    expect(findSeriesStartDate({ frequency: 'monthly', payments })).toBe('2027-03-31');
  });
});
