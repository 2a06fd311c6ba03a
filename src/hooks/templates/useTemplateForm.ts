import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { createTemplateSchema } from './templateSchema';
import { fillTemplate } from './templateText';
import { useHeaderMedia } from './useHeaderMedia';
import type { Conversation } from '../../api/conversations';
import type { Template } from '../../api/templates';
import { useDraft } from '../composer/useDraft';
import { useSendMessage } from '../composer/useSendMessage';

/** The form and the picker below it. */
const SCREEN_COUNT = 2;

export function useTemplateForm(conversation: Conversation, template: Template) {
  const navigation = useNavigation();
  const sendMessage = useSendMessage(conversation);
  const { draft } = useDraft(conversation.id);
  const header = useHeaderMedia(conversation, template);
  const form = useForm({
    resolver: zodResolver(createTemplateSchema(template)),
    defaultValues: {
      values: Object.fromEntries(template.variables.map(({ key }) => [key, ''])),
      scheduledFor: draft.scheduledFor ?? null,
    },
  });
  const [values, scheduledFor] = useWatch({
    control: form.control,
    name: ['values', 'scheduledFor'],
  });
  const { body, filledTemplate } = fillTemplate(template, values);
  const hasEveryValue = Object.values(values).every((value) => value.trim());

  const submitForm = form.handleSubmit(async () => {
    const isStored = await sendMessage(
      {
        type: 'template',
        body,
        template: { id: template.id, values },
        scheduled_for: scheduledFor,
      },
      { template: filledTemplate, media: header.media },
    );
    if (isStored) navigation.dispatch(StackActions.pop(SCREEN_COUNT));
  });

  const isComplete = hasEveryValue && (header.type === null || header.media !== undefined);
  return { form, header, body, filledTemplate, scheduledFor, isComplete, submitForm };
}
