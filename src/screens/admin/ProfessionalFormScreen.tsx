import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';
import { z } from 'zod';

import { archiveProfessional, saveProfessional } from '../../api/admin';
import type { Professional } from '../../api/professionals';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { RemoveButton } from '../../components/common/RemoveButton';
import { useRecordForm } from '../../hooks/admin/useRecordForm';
import { nameSchema } from '../../lib/fieldSchemas';
import { FormTextField } from '../../ui/FormTextField';

const schema = z.object({ name: nameSchema });

type Props = StaticScreenProps<{ professional: Professional } | undefined>;

export function ProfessionalFormScreen({ route }: Props) {
  const professional = route.params?.professional;
  const { form, closeForm, screenProps } = useRecordForm('professional', professional, {
    schema,
    defaultValues: { name: professional?.name ?? '' },
    sendRequest: (client, body) => saveProfessional(client, professional?.id, body),
  });

  return (
    <FormScreen {...screenProps}>
      <View>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={!professional}
        />
        <Hint text="Shown in the Agenda, and to customers when you ask them to confirm." />
      </View>
      {professional && (
        <RemoveButton
          verb="Archive"
          noun="professional"
          name={professional.name}
          message="They can’t be booked any more. Their existing appointments stay in the Agenda."
          sendRequest={(client) => archiveProfessional(client, professional.id)}
          onRemoved={closeForm}
        />
      )}
    </FormScreen>
  );
}
