import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getTemplatesQuery, type Template } from '../../api/templates';
import { sortByName } from '../../lib/sortByName';
import { useApiClient } from '../session/useRuntime';

export function useTemplates(connectionId: string) {
  return useQuery({
    ...getTemplatesQuery(useApiClient()),
    select: useCallback(
      (templates: Template[]) =>
        sortByName(templates.filter((template) => template.connection_id === connectionId)),
      [connectionId],
    ),
  });
}
