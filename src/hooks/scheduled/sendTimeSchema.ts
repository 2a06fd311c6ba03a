import { z } from 'zod';

import { isTooSoon, TOO_SOON_MESSAGE } from '../../lib/scheduling';

export const sendTimeSchema = z
  .string()
  .refine((value) => !isTooSoon(value, Date.now()), TOO_SOON_MESSAGE)
  .nullable();
