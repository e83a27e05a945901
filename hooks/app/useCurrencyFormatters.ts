import { useMemo } from 'react';
import { createFormatters, type Formatters } from '@/lib/domain/appEnvironment';
import { useAppEnvironment } from './useAppEnvironment';

/** Returns formatters for a currency other than the ledger's. */
export function useCurrencyFormatters(currency: string): Formatters {
  const environment = useAppEnvironment();
  return useMemo(
    () => createFormatters({ ...environment, settings: { ...environment.settings, currency } }),
    [environment, currency],
  );
}
