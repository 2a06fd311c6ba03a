import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { createUser, updateUser } from '../../api/admin';
import type { User } from '../../api/users';
import { ChipsField } from '../../components/admin/ChipsField';
import { ChoiceField } from '../../components/admin/ChoiceField';
import { roleDetails, ROLES } from '../../components/admin/roleDetails';
import { UserAccessActions } from '../../components/admin/UserAccessActions';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { roleLabels } from '../../components/common/roles';
import { useRecordForm } from '../../hooks/admin/useRecordForm';
import { useQueues } from '../../hooks/directory/useDirectory';
import { emailSchema, nameSchema, newPasswordSchema, PASSWORD_HINT } from '../../lib/fieldSchemas';
import { pickChangedFields } from '../../lib/pickChangedFields';
import { FormTextField } from '../../ui/FormTextField';

const schema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema.or(z.literal('')),
  role: z.enum(ROLES),
  // Undefined until edited, so that other edits never overwrite the queues.
  queue_ids: z.array(z.string()).optional(),
});

const roleOptions = ROLES.map((role) => ({
  value: role,
  label: roleLabels[role],
  ...roleDetails[role],
}));

type Props = StaticScreenProps<{ user: User } | undefined>;

export function UserFormScreen({ route }: Props) {
  const user = route.params?.user;
  const queues = useQueues();
  const defaultQueueIds = queues.length === 1 ? queues.map(({ id }) => id) : [];
  const { form, closeForm, screenProps } = useRecordForm('user', user, {
    schema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      password: '',
      role: user?.role ?? 'agent',
      queue_ids: undefined,
    },
    sendRequest: (client, { password, ...fields }) =>
      user
        ? updateUser(client, user.id, pickChangedFields(user, fields))
        : createUser(client, {
            ...fields,
            queue_ids: fields.queue_ids ?? defaultQueueIds,
            password: password || null,
          }),
    getCloseAction: (savedUser) =>
      user || savedUser.has_password
        ? undefined
        : StackActions.replace('PasswordLink', { user: savedUser, isNewUser: true }),
  });
  const { control } = form;
  const [role, editedQueueIds] = useWatch({ control, name: ['role', 'queue_ids'] });
  const queueIds = editedQueueIds ?? user?.queue_ids ?? defaultQueueIds;

  return (
    <FormScreen {...screenProps}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!user}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {!user && (
        <View>
          <FormTextField
            control={control}
            name="password"
            label="Password"
            placeholder={PASSWORD_HINT}
            isPassword
            autoComplete="off"
          />
          <Hint text="Leave it empty to send a link to choose their own." />
        </View>
      )}
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <ChoiceField
            label="Role"
            options={roleOptions}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="queue_ids"
        render={({ field }) => (
          <ChipsField
            label="Queues"
            hint={getQueueHint(role, queues.length, queueIds.length)}
            items={queues}
            selectedIds={queueIds}
            onChange={field.onChange}
          />
        )}
      />
      {user?.active && <UserAccessActions user={user} onDisabled={closeForm} />}
    </FormScreen>
  );
}

function getQueueHint(role: User['role'], queueCount: number, selectedCount: number): string {
  if (queueCount === 0) return 'You have no queues yet. You can add this user to one later.';
  if (role !== 'agent') return 'They see every queue, and are notified about those you choose.';
  if (selectedCount === 0) return 'Choose a queue, or they’ll see only what is assigned to them.';
  return 'Agents see these queues and what is assigned to them.';
}
