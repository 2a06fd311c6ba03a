import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Conversation } from '../../api/conversations';
import { FormScreen } from '../../components/common/FormScreen';
import { HandOverTargetField } from '../../components/conversation/HandOverTargetField';
import { useEnqueueMessage } from '../../hooks/composer/useEnqueueMessage';
import { type HandOverTarget, useHandOver } from '../../hooks/conversation/useHandOver';
import { FormTextField } from '../../ui/FormTextField';
import { StatusLabel } from '../../ui/StatusLabel';

const schema = z.object({
  note: z.string().trim().max(4096, 'Keep the note under 4,096 characters.'),
  target: z.custom<HandOverTarget>(Boolean, 'Choose a colleague or a queue.'),
});

// A snapshot instead of an id keeps the form and its typed note if the user loses access meanwhile.
type Props = StaticScreenProps<{ conversation: Conversation }>;

export function ForwardConversationScreen({ route }: Props) {
  const { conversation } = route.params;
  const navigation = useNavigation();
  const enqueueMessage = useEnqueueMessage();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });
  const handOverConversation = useHandOver(conversation, (hasAccess) =>
    navigation.dispatch(hasAccess ? StackActions.pop() : StackActions.popToTop()),
  );

  // The note goes first, because the hand-over can end the user's access.
  const submitForm = form.handleSubmit(async ({ note, target }) => {
    if (note && !(await enqueueMessage(conversation, { direction: 'note', body: note }))) return;
    await handOverConversation(target);
  });

  return (
    <FormScreen
      title="Forward conversation"
      subtitle={conversation.contact.name}
      submitLabel="Forward"
      formState={form.formState}
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        labelAccessory={<StatusLabel label="Team only" hue="yellow" icon={Lock} />}
        placeholder="What should they know?"
        multiline
      />
      <Controller
        control={form.control}
        name="target"
        render={({ field, fieldState }) => (
          <HandOverTargetField
            conversation={conversation}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
