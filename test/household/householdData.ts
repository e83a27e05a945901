// An invented household from April to June 2027, as its bank reports it and as its user budgets it.

export const OPENING_DATE = '2027-04-01';

export const ACCOUNTS = [
  { name: 'Checking', type: 'checking', openingBalance: 2400_00 },
  { name: 'Savings', type: 'savings', openingBalance: 5000_00 },
  { name: 'Card', type: 'credit', openingBalance: -650_00 },
] as const;

export const MONTHLY_ASSIGNMENTS = {
  Rent: 1450_00,
  Daycare: 1100_00,
  Utilities: 160_00,
  Food: 400_00,
  Household: 50_00,
  Coffee: 20_00,
  Clothing: 50_00,
  Emergency: 300_00,
};

/** What the user chooses the first time that review shows a payee. */
export const PAYEE_CHOICES: Record<string, string> = {
  'SUNNY DAYCARE': 'Daycare',
  'CITY POWER': 'Utilities',
  MEGAMART: 'Food',
  'BEAN CART': 'Coffee',
  'SHOE BARN': 'Clothing',
  'TO SAVINGS': 'Transfer',
};

/** Each statement is imported on its last day, and overlaps the one before it. */
export const STATEMENT_RANGES = [
  { startDate: '2027-04-01', endDate: '2027-04-30' },
  { startDate: '2027-04-10', endDate: '2027-05-31' },
  { startDate: '2027-05-10', endDate: '2027-06-30' },
];

export const BANK_LINES = {
  Checking: [
    '2027-04-01,OAK PROPERTY ACH,-1450.00',
    '2027-04-02,ACME PAYROLL,1900.00',
    '2027-04-07,SUNNY DAYCARE,-1100.00',
    '2027-04-07,TO SAVINGS,-300.00',
    '2027-04-14,CITY POWER,-140.00',
    '2027-04-16,ACME PAYROLL,1900.00',
    '2027-04-20,CARD AUTOPAY,-650.00',
    '2027-04-30,ACME PAYROLL,1900.00',
    '2027-05-03,OAK PROPERTY ACH,-1450.00',
    '2027-05-07,SUNNY DAYCARE,-1100.00',
    '2027-05-07,TO SAVINGS,-300.00',
    '2027-05-14,ACME PAYROLL,1900.00',
    '2027-05-14,CITY POWER,-155.00',
    '2027-05-19,CARD AUTOPAY,-439.00',
    '2027-05-28,ACME PAYROLL,1900.00',
    '2027-06-01,OAK PROPERTY ACH,-1450.00',
    '2027-06-07,SUNNY DAYCARE,-1100.00',
    '2027-06-07,TO SAVINGS,-300.00',
    '2027-06-11,ACME PAYROLL,1900.00',
    '2027-06-14,CITY POWER,-170.00',
    '2027-06-21,CARD AUTOPAY,-310.00',
    '2027-06-25,ACME PAYROLL,1900.00',
  ],
  Savings: [
    '2027-04-07,FROM CHECKING,300.00',
    '2027-05-07,FROM CHECKING,300.00',
    '2027-06-07,FROM CHECKING,300.00',
  ],
  Card: [
    '2027-04-10,MEGAMART,-180.00',
    '2027-04-14,BEAN CART,-4.50',
    '2027-04-14,BEAN CART,-4.50',
    '2027-04-22,PAYMENT RECEIVED,650.00',
    '2027-04-24,MEGAMART,-160.00',
    '2027-04-27,SHOE BARN,-90.00',
    '2027-05-06,SHOE BARN,90.00',
    '2027-05-15,MEGAMART,-400.00',
    '2027-05-21,PAYMENT RECEIVED,439.00',
    '2027-06-12,MEGAMART,-350.00',
    '2027-06-23,PAYMENT RECEIVED,310.00',
  ],
};
