import { convertToLocal } from '../../lib/timeZones';
import { useNow } from '../conversation/useNow';
import { useCompany } from '../session/useCompany';

export function useCompanyClock() {
  const { timezone: timeZone } = useCompany();
  const nowMs = useNow();
  return { timeZone, nowMs, localNow: convertToLocal(nowMs, timeZone) };
}
