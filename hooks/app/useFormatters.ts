import { createContext, use } from 'react';
import type { Formatters } from '@/lib/domain/appEnvironment';

export const FormattersContext = createContext<Formatters | undefined>(undefined);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside AppLoader');
  return formatters;
}
