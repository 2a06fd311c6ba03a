import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import {
  buildInteractive,
  DEFAULT_LIST_LABEL,
  interactiveSchema,
  type InteractiveValues,
} from './interactiveSchema';
import type { Conversation } from '../../api/conversations';
import { useDraft } from '../composer/useDraft';
import { useSendMessage } from '../composer/useSendMessage';

/** Starts from the composer's text, and clears that text if it is sent unchanged. */
export function useInteractiveForm(conversation: Conversation) {
  const navigation = useNavigation();
  const sendMessage = useSendMessage(conversation);
  const { draft, updateDraft } = useDraft(conversation.id);
  const form = useForm<InteractiveValues>({
    resolver: zodResolver(interactiveSchema),
    mode: 'onChange',
    defaultValues: {
      kind: 'buttons',
      body: draft.text,
      listLabel: DEFAULT_LIST_LABEL,
      options: [{ title: '', description: '' }],
      scheduledFor: draft.scheduledFor ?? null,
    },
  });

  const submitForm = form.handleSubmit(async (values) => {
    const isStored = await sendMessage({
      type: 'interactive',
      body: values.body,
      interactive: buildInteractive(values),
      scheduled_for: values.scheduledFor,
    });
    if (!isStored) return;
    if (values.body === draft.text.trim()) updateDraft({ text: '' });
    navigation.goBack();
  });

  return { form, submitForm };
}
