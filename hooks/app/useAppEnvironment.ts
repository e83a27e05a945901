import { createContext, use } from 'react';
import type { AppEnvironment } from '@/lib/domain/appEnvironment';
import { getAppEnvironment } from '@/lib/services/app/getAppEnvironment';
import { useServiceQuery } from './useServiceQuery';

export const AppEnvironmentContext = createContext<AppEnvironment | undefined>(undefined);

/** The first query of a launch, so it also opens and migrates the database. */
export function useAppEnvironmentQuery() {
  return useServiceQuery(['appEnvironment'], getAppEnvironment);
}

export function useAppEnvironment(): AppEnvironment {
  const environment = use(AppEnvironmentContext);
  if (!environment) throw new Error('useAppEnvironment must be called inside AppLoader');
  return environment;
}
