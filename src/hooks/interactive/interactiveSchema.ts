import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { sendTimeSchema } from '../scheduled/sendTimeSchema';

export const MAX_BODY_LENGTH = 1024;
export const MAX_LIST_LABEL_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 72;
export const DEFAULT_LIST_LABEL = 'Choose';

export const optionRules = {
  buttons: { noun: 'button', maxCount: 3, maxTitleLength: 20 },
  list: { noun: 'row', maxCount: 10, maxTitleLength: 24 },
};

const fieldsSchema = z.object({
  kind: z.enum(['buttons', 'list']),
  body: z.string().trim(),
  listLabel: z.string().trim(),
  options: z.array(z.object({ title: z.string().trim(), description: z.string().trim() })),
  scheduledFor: sendTimeSchema,
});

export type InteractiveValues = z.infer<typeof fieldsSchema>;

export const interactiveSchema = fieldsSchema.superRefine((values, context) => {
  const { kind, options } = values;
  const { maxCount, maxTitleLength } = optionRules[kind];
  const addError = (path: (string | number)[], message: string) =>
    context.addIssue({ code: 'custom', path, message });

  function checkText(
    path: (string | number)[],
    text: string,
    maxLength: number,
    emptyMessage?: string,
  ) {
    if (emptyMessage && !text) addError(path, emptyMessage);
    if (text.length > maxLength) addError(path, `Use up to ${maxLength} characters.`);
  }

  checkText(['body'], values.body, MAX_BODY_LENGTH, 'Enter a message.');
  if (kind === 'list') {
    checkText(['listLabel'], values.listLabel, MAX_LIST_LABEL_LENGTH, 'Enter a label.');
  }
  options.forEach(({ title, description }, index) => {
    const path = ['options', index, 'title'];
    if (index >= maxCount) addError(path, formatCountLimit(kind));
    checkText(path, title, maxTitleLength, 'Enter a title.');
    if (options.findIndex((option) => option.title === title) < index) {
      addError(path, 'Each title must be different.');
    }
    if (kind === 'list') {
      checkText(['options', index, 'description'], description, MAX_DESCRIPTION_LENGTH);
    }
  });
});

export function formatCountLimit(kind: InteractiveValues['kind']): string {
  const { maxCount, noun } = optionRules[kind];
  return `Up to ${maxCount} ${noun}s`;
}

export function buildInteractive({
  kind,
  options,
  listLabel,
}: Pick<InteractiveValues, 'kind' | 'options' | 'listLabel'>): Schemas['Interactive'] {
  if (kind === 'buttons') return { kind, options: options.map(({ title }) => ({ title })) };
  return {
    kind,
    list_label: listLabel,
    options: options.map(({ title, description }) => ({ title, description: description || null })),
  };
}
