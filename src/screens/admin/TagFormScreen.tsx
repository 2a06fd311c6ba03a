import type { StaticScreenProps } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { deleteTag, saveTag } from '../../api/admin';
import type { Schemas } from '../../api/types';
import { ColorField, DEFAULT_COLOR } from '../../components/admin/ColorField';
import { TagPreview } from '../../components/admin/TagPreview';
import { FormScreen } from '../../components/common/FormScreen';
import { RemoveButton } from '../../components/common/RemoveButton';
import { useRecordForm } from '../../hooks/admin/useRecordForm';
import { nameSchema } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';

const schema = z.object({ name: nameSchema, color: z.string() });

type Props = StaticScreenProps<{ tag: Schemas['TagRead'] } | undefined>;

export function TagFormScreen({ route }: Props) {
  const tag = route.params?.tag;
  const { form, closeForm, screenProps } = useRecordForm('tag', tag, {
    schema,
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? DEFAULT_COLOR },
    sendRequest: (client, body) => saveTag(client, tag?.id, body),
  });
  const [name, color] = useWatch({ control: form.control, name: ['name', 'color'] });

  return (
    <FormScreen banner={<TagPreview name={name} color={color} />} {...screenProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="VIP, Urgent, Follow up…"
        autoFocus={!tag}
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      {tag && (
        <RemoveButton
          verb="Delete"
          noun="tag"
          name={tag.name}
          message="It will be removed from every conversation that has it."
          sendRequest={(client) => deleteTag(client, tag.id)}
          onRemoved={closeForm}
        />
      )}
    </FormScreen>
  );
}
