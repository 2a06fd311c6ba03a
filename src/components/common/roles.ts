import type { Schemas } from '../../api/types';

export const roleLabels: Record<Schemas['Role'], string> = {
  agent: 'Agent',
  supervisor: 'Supervisor',
  admin: 'Admin',
};
