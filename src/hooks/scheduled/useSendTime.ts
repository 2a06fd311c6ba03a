import { useState } from 'react';

import type { LocalDateTime } from '../../lib/localDates';
import {
  getDefaultSendTime,
  isTooSoon,
  listSchedulePresets,
  type SchedulePreset,
  TOO_SOON_MESSAGE,
} from '../../lib/scheduling';
import { convertToInstant, convertToLocal, isSkippedTime } from '../../lib/timeZones';
import { useCompanyClock } from '../session/useCompanyClock';

type Selection = { presetId?: SchedulePreset['id']; customTime?: LocalDateTime };

export type SendTime = ReturnType<typeof useSendTime>;

/** The choice in a schedule sheet: a preset, or a date and time in the company's time zone. */
export function useSendTime(initialValue: string | null | undefined) {
  const clock = useCompanyClock();
  const { timeZone } = clock;
  const [selection, setSelection] = useState<Selection>();
  const [validatedAtMs, setValidatedAtMs] = useState(0);
  const nowMs = Math.max(clock.nowMs, validatedAtMs);

  const initialSelection: Selection = initialValue
    ? { customTime: convertToLocal(initialValue, timeZone) }
    : { presetId: 'hour' };
  const { presetId, customTime } = selection ?? initialSelection;
  const presets = listSchedulePresets(nowMs, timeZone);
  const instant = customTime
    ? convertToInstant(customTime, timeZone)
    : (presets.find(({ id }) => id === presetId)?.instant ?? getDefaultSendTime(nowMs));

  function getError(atMs: number): string | undefined {
    if (customTime && isSkippedTime(customTime, timeZone)) {
      return 'The clocks skip this time on that day. Pick another.';
    }
    return isTooSoon(instant, atMs) ? TOO_SOON_MESSAGE : undefined;
  }

  /** The rendered clock lags, so the caller passes the current time. */
  function validateSelection(atMs: number): boolean {
    setValidatedAtMs(atMs);
    return getError(atMs) === undefined;
  }

  return {
    timeZone,
    today: clock.localNow.date,
    presets,
    presetId,
    customTime,
    instant,
    error: getError(nowMs),
    setSelection,
    validateSelection,
  };
}
