import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { getForecast } from '@/lib/services/forecast/getForecast';

export const FORECAST_QUERY_KEY = ['forecast'];

export function useForecast() {
  return useServiceQuery(FORECAST_QUERY_KEY, getForecast);
}
