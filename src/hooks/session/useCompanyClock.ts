import { useCompany } from './useCompany';
import { convertToLocal } from '../../lib/timeZones';
import { useNow } from '../common/useNow';

export function useCompanyClock() {
  const { timezone: timeZone } = useCompany();
  const nowMs = useNow();
  return { timeZone, nowMs, localNow: convertToLocal(nowMs, timeZone) };
}
