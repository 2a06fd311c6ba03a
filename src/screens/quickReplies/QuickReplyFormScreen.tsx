import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Slash from 'lucide-react-native/icons/square-slash';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { deleteQuickReply, type QuickReply, saveQuickReply } from '../../api/quickReplies';
import { PreviewPanel } from '../../components/bubble/PreviewPanel';
import { TextBubble } from '../../components/bubble/TextBubble';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { RemoveButton } from '../../components/common/RemoveButton';
import { useServerForm } from '../../hooks/common/useServerForm';
import { useCursorIndex } from '../../hooks/composer/useCursorIndex';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { fillQuickReply } from '../../lib/quickReplies';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { FormTextField } from '../../ui/FormTextField';

const MAX_SHORTCUT_LENGTH = 32;
const MAX_BODY_LENGTH = 4096;
const SAMPLE_CONTACT_NAME = 'Maria';

const placeholders = [
  { label: 'Contact’s name', text: '{{contact}}' },
  { label: 'Agent’s name', text: '{{agent}}' },
];

const schema = z.object({
  shortcut: z
    .string()
    .trim()
    .regex(/[^\s/]/, 'Enter a shortcut.')
    .max(MAX_SHORTCUT_LENGTH, `Use up to ${MAX_SHORTCUT_LENGTH} characters.`),
  body: z
    .string()
    .trim()
    .min(1, 'Enter the reply.')
    .max(MAX_BODY_LENGTH, `Use up to ${MAX_BODY_LENGTH} characters.`),
});

type Props = StaticScreenProps<{ reply: QuickReply } | undefined>;

export function QuickReplyFormScreen({ route }: Props) {
  const reply = route.params?.reply;
  const { form, closeForm, screenProps } = useServerForm({
    schema,
    defaultValues: { shortcut: reply?.shortcut ?? '', body: reply?.body ?? '' },
    sendRequest: (client, values) => saveQuickReply(client, reply?.id, values),
    successMessage: 'Quick reply saved',
  });
  const body = useWatch({ control: form.control, name: 'body' });
  const [cursorIndex, setCursorIndex] = useCursorIndex(body);
  const names = { contactName: SAMPLE_CONTACT_NAME, agentName: useCurrentUser().name };

  function insertText(text: string): void {
    const value = body.slice(0, cursorIndex) + text + body.slice(cursorIndex);
    form.setValue('body', value, { shouldDirty: true, shouldValidate: true });
    form.setFocus('body');
  }

  return (
    <FormScreen
      {...screenProps}
      title={reply ? 'Edit quick reply' : 'New quick reply'}
      subtitle="Shared with your whole team"
      submitLabel="Save"
      banner={
        <PreviewPanel>
          <TextBubble
            text={fillQuickReply(body.trim(), names) || 'Your reply'}
            frame={{ tone: 'outbound', side: 'right' }}
          />
        </PreviewPanel>
      }
    >
      <FormTextField
        control={form.control}
        name="shortcut"
        label="Shortcut"
        icon={Slash}
        placeholder="hours"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!reply}
      />
      <FormTextField
        control={form.control}
        name="body"
        label="Reply"
        multiline
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
      />
      <View>
        <ChipGroup>
          {placeholders.map(({ label, text }) => (
            <Button
              key={text}
              label={label}
              icon={Plus}
              variant="tint"
              size="small"
              onPress={() => insertText(text)}
            />
          ))}
        </ChipGroup>
        <Hint text="First names are filled in each time the reply is used." />
      </View>
      {reply && (
        <RemoveButton
          verb="Delete"
          noun="quick reply"
          name={`/${reply.shortcut}`}
          message="It will be removed for your whole team."
          sendRequest={(client) => deleteQuickReply(client, reply.id)}
          onRemoved={closeForm}
        />
      )}
    </FormScreen>
  );
}
