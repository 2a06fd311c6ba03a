import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ContactSummary } from '../../api/contacts';
import type { Deal } from '../../api/deals';
import { isOpenStage, type Stage } from '../../api/stages';
import { notesSchema } from '../../lib/fieldSchemas';
import { type AmountError, formatEditableAmount, parseAmount } from '../../lib/money';
import { pickChangedFields } from '../../lib/pickChangedFields';
import { getStageFields } from '../../sync/optimistic/optimisticDeals';
import { useRuntime } from '../session/useRuntime';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

const amountMessages: Record<AmountError, string> = {
  invalid: 'Enter an amount such as 1250 or 1250.50.',
  ambiguous: 'That separator could mean thousands or decimals. Leave it out, or use two decimals.',
  tooLarge: 'This amount is too large.',
};

const dealSchema = z.object({
  title: z.string().trim().min(1, 'Enter a title.').max(120, 'Use up to 120 characters.'),
  value: z.string().transform((text, context) => {
    const { amount, error } = parseAmount(text.trim() || '0');
    if (error) context.addIssue({ code: 'custom', message: amountMessages[error] });
    return amount ?? z.NEVER;
  }),
  contact: z.custom<ContactSummary>(Boolean, 'Choose a contact.'),
  stage: z.custom<Stage>(Boolean, 'Choose a stage.'),
  owner_id: z.string(),
  notes: notesSchema,
});

export type DealFormParams = {
  /** The deal to edit. The other parameters prefill a new deal. */
  deal?: Deal;
  contact?: ContactSummary;
  stageId?: string;
  ownerId?: string;
};

export function useDealForm({ deal, ...defaults }: DealFormParams, stages: Stage[]) {
  const { user, company } = useRuntime().session;
  const enqueueOperation = useEnqueueOperation();
  const stageId = deal?.stage_id ?? defaults.stageId;
  const form = useForm<z.input<typeof dealSchema>>({
    resolver: zodResolver(dealSchema),
    defaultValues: {
      title: deal?.title ?? '',
      value: deal ? formatEditableAmount(deal.value) : '',
      contact: deal?.contact ?? defaults.contact,
      stage: stages.find(({ id }) => id === stageId) ?? stages.find(isOpenStage),
      owner_id: deal?.owner_id ?? defaults.ownerId ?? user.id,
      notes: deal?.notes ?? '',
    },
  });

  /** Resolves to false if the change could not be stored. */
  function saveDeal({ contact, stage, ...fields }: z.output<typeof dealSchema>): Promise<boolean> {
    if (deal) {
      const changes = pickChangedFields(deal, fields);
      return enqueueOperation({ type: 'updateDeal', payload: { deal, changes } });
    }
    const createdAt = new Date().toISOString();
    const newDeal = {
      ...fields,
      ...getStageFields(stage, createdAt),
      id: randomUUID(),
      version: 0,
      company_id: company.id,
      contact_id: contact.id,
      contact,
      created_at: createdAt,
    };
    return enqueueOperation({ type: 'createDeal', payload: { deal: newDeal, stage } });
  }

  return { form, saveDeal };
}
