import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type Template = Schemas['TemplateRead'];
export type TemplateVariable = Schemas['TemplateVariable'];
export type FilledTemplate = Schemas['FilledTemplate'];

export function getTemplatesQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.templates,
    queryFn: async ({ signal }) => unwrapResponse(await client.GET('/templates', { signal })).items,
  });
}

export async function refreshTemplates(client: ApiClient, connectionId: string): Promise<void> {
  const params = { path: { connection_id: connectionId } };
  await client.POST('/connections/{connection_id}/templates/sync', { params });
}

export function isTemplateSendable(template: Template): boolean {
  return template.approval === 'approved' && template.is_supported;
}
