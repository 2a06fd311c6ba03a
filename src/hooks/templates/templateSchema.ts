import { z } from 'zod';

import { fillTemplate } from './templateText';
import type { Template } from '../../api/templates';
import { formatCount } from '../../lib/formatCount';
import { sendTimeSchema } from '../scheduled/sendTimeSchema';

const maxLengths = { header: 60, body: 1024, button: 1024 };

/** WhatsApp limits the length of the filled text, not that of each value. */
export function createTemplateSchema(template: Template) {
  return z
    .object({
      values: z.record(z.string(), z.string().trim().min(1, 'Enter a value.')),
      scheduledFor: sendTimeSchema,
    })
    .superRefine(({ values }, context) => {
      const { body, filledTemplate } = fillTemplate(template, values);
      for (const { key, component } of template.variables) {
        const text = { header: filledTemplate.header_text, body, button: values[key] }[component];
        const excessCount = [...(text ?? '')].length - maxLengths[component];
        if (excessCount <= 0) continue;
        const message = `Too long to send. Remove ${formatCount(excessCount, 'character')}.`;
        context.addIssue({ code: 'custom', path: ['values', key], message });
      }
    });
}
