import type { StaticScreenProps } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { deleteQueue, saveQueue } from '../../api/admin';
import type { Queue } from '../../api/queues';
import { ChipsField } from '../../components/admin/ChipsField';
import { DeleteWithDestination } from '../../components/admin/DeleteWithDestination';
import { FormScreen } from '../../components/common/FormScreen';
import { PersonAvatar } from '../../components/common/PersonAvatar';
import { useRecordForm } from '../../hooks/admin/useRecordForm';
import { useQueues, useUsers } from '../../hooks/directory/useDirectory';
import { nameSchema } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';

// member_ids stays undefined until it is edited, so a rename never overwrites the members.
const schema = z.object({ name: nameSchema, member_ids: z.array(z.string()).optional() });

type Props = StaticScreenProps<{ queue: Queue } | undefined>;

export function QueueFormScreen({ route }: Props) {
  const queue = route.params?.queue;
  const queues = useQueues();
  const users = useUsers();
  const members = users.filter((user) => queue && user.queue_ids.includes(queue.id));
  const { form, closeForm, screenProps } = useRecordForm('queue', queue, {
    schema,
    defaultValues: { name: queue?.name ?? '', member_ids: undefined },
    sendRequest: (client, body) => saveQueue(client, queue?.id, body),
  });

  return (
    <FormScreen {...screenProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Sales, Support, Billing…"
        autoFocus={!queue}
      />
      <Controller
        control={form.control}
        name="member_ids"
        render={({ field }) => (
          <ChipsField
            label="Members"
            hint="Members see this queue’s conversations and its channel in Team chat."
            items={users.filter((user) => user.active)}
            selectedIds={field.value ?? members.map((member) => member.id)}
            renderLeading={(user) => <PersonAvatar person={user} size={24} />}
            onChange={field.onChange}
          />
        )}
      />
      {queue && (
        <DeleteWithDestination
          noun="queue"
          contents="conversations, members and channels"
          record={queue}
          records={queues}
          deleteRecord={deleteQueue}
          onRemoved={closeForm}
        />
      )}
    </FormScreen>
  );
}
