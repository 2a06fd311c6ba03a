import type { StaticScreenProps } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useWatch } from 'react-hook-form';

import type { Conversation } from '../../api/conversations';
import { FormScreen } from '../../components/common/FormScreen';
import { InteractivePreview } from '../../components/interactive/InteractivePreview';
import { OptionFields } from '../../components/interactive/OptionFields';
import { SendTimeField } from '../../components/scheduled/SendTimeField';
import { useConnection } from '../../hooks/conversation/useConnection';
import {
  type InteractiveValues,
  MAX_BODY_LENGTH,
  MAX_LIST_LABEL_LENGTH,
} from '../../hooks/interactive/interactiveSchema';
import { useInteractiveForm } from '../../hooks/interactive/useInteractiveForm';
import { FormTextField } from '../../ui/FormTextField';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';

type Props = StaticScreenProps<{ conversation: Conversation }>;

export function InteractiveBuilderScreen({ route }: Props) {
  const { conversation } = route.params;
  const { form, submitForm } = useInteractiveForm(conversation);
  const { control } = form;
  const { isDirty, isSubmitting, errors } = form.formState;
  const [kind, scheduledFor] = useWatch({ control, name: ['kind', 'scheduledFor'] });
  const capabilities = useConnection(conversation)?.capabilities;
  const isSupported = kind === 'list' ? capabilities?.has_lists : capabilities?.has_buttons;

  function changeKind(value: InteractiveValues['kind']): void {
    form.setValue('kind', value);
    form.clearErrors();
  }

  return (
    <FormScreen
      title="Interactive message"
      subtitle={`To ${conversation.contact.name}`}
      submitLabel={scheduledFor ? 'Schedule message' : 'Send message'}
      formState={{ isDirty, isSubmitting, errors }}
      banner={<InteractivePreview control={control} />}
      onSubmit={submitForm}
    >
      <Segments
        label="Kind of message"
        options={[
          { value: 'buttons', label: 'Buttons', icon: Rows2 },
          { value: 'list', label: 'List', icon: List },
        ]}
        value={kind}
        onChange={changeKind}
      />
      {isSupported === false && (
        <Notice hue="blue" message="This channel shows the choices as numbered text." />
      )}
      <FormTextField
        control={control}
        name="body"
        label="Message"
        placeholder="Ask a question"
        counterLimit={MAX_BODY_LENGTH}
        multiline
      />
      {kind === 'list' && (
        <FormTextField
          control={control}
          name="listLabel"
          label="Button that opens the list"
          counterLimit={MAX_LIST_LABEL_LENGTH}
        />
      )}
      <OptionFields control={control} />
      <SendTimeField
        conversation={conversation}
        messageType="interactive"
        value={scheduledFor}
        isInvalid={errors.scheduledFor !== undefined}
        onChange={(value) => form.setValue('scheduledFor', value, { shouldValidate: true })}
      />
    </FormScreen>
  );
}
