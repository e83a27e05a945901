import type { AmountNotation } from '@/lib/domain/money/typedAmount';

export const USD_NOTATION: AmountNotation = { minorUnitDigits: 2, decimalSeparator: '.' };
