import { defineOperation } from './defineOperation';
import { type ApiClient, unwrapResponse } from '../../api/client';
import { type Deal, getDealParams } from '../../api/deals';
import type { Stage } from '../../api/stages';
import type { ChangeEvent } from '../../api/sync';
import type { Schemas } from '../../api/types';

type DealChanges = Partial<Pick<Deal, 'title' | 'value' | 'owner_id' | 'notes'>>;

/** `deal` is the deal as the user saw it, so that a list which never loaded it can show it. */
type DealPayload = { deal: Deal };

function getPartition({ deal }: DealPayload): string {
  return deal.contact_id;
}

function joinTypedFields({ title, value, notes }: DealChanges): string {
  return [title, value, notes].filter(Boolean).join('\n');
}

async function patchDeal(
  client: ApiClient,
  deal: Deal,
  body: Schemas['DealUpdate'],
): Promise<ChangeEvent[]> {
  const response = await client.PATCH('/deals/{deal_id}', { params: getDealParams(deal.id), body });
  return [{ type: 'deal.updated', data: unwrapResponse(response) }];
}

export const dealOperations = {
  createDeal: defineOperation<DealPayload & { stage: Stage }>({
    actionLabel: 'add the deal',
    getPartition,
    getTypedText: ({ deal }) => joinTypedFields(deal),
    send: async (client, { deal: { id, contact_id, stage_id, owner_id, title, value, notes } }) => {
      const body = { id, contact_id, stage_id, owner_id, title, value, notes };
      const response = await client.POST('/deals', { body });
      return [{ type: 'deal.updated', data: unwrapResponse(response) }];
    },
  }),

  updateDeal: defineOperation<DealPayload & { changes: DealChanges }>({
    actionLabel: 'save the deal',
    getPartition,
    getTypedText: ({ changes }) => joinTypedFields(changes),
    send: (client, { deal, changes }) => patchDeal(client, deal, changes),
  }),

  moveDeal: defineOperation<DealPayload & { stage: Stage }>({
    actionLabel: 'move the deal',
    getPartition,
    send: (client, { deal, stage }) => patchDeal(client, deal, { stage_id: stage.id }),
  }),

  deleteDeal: defineOperation<DealPayload>({
    actionLabel: 'delete the deal',
    getPartition,
    send: async (client, { deal }) => {
      await client.DELETE('/deals/{deal_id}', { params: getDealParams(deal.id) });
    },
  }),
};
