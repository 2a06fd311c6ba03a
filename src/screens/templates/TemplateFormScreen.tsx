import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';

import type { Conversation } from '../../api/conversations';
import type { Template } from '../../api/templates';
import { PreviewPanel } from '../../components/bubble/PreviewPanel';
import { FormScreen } from '../../components/common/FormScreen';
import { Hint } from '../../components/common/Hint';
import { SendTimeField } from '../../components/scheduled/SendTimeField';
import { HeaderMediaField } from '../../components/templates/HeaderMediaField';
import { TemplateBubble } from '../../components/templates/TemplateBubble';
import { formatTemplateName, formatVariableLabel } from '../../hooks/templates/templateText';
import { useTemplateForm } from '../../hooks/templates/useTemplateForm';
import { fillPlaceholders } from '../../lib/placeholders';
import { FormTextField } from '../../ui/FormTextField';

type Props = StaticScreenProps<{ conversation: Conversation; template: Template }>;

export function TemplateFormScreen({ route }: Props) {
  const { conversation, template } = route.params;
  const { form, header, body, filledTemplate, scheduledFor, isComplete, submitForm } =
    useTemplateForm(conversation, template);
  const { isDirty, isSubmitting, errors } = form.formState;

  return (
    <FormScreen
      title={formatTemplateName(template.name)}
      subtitle={`To ${conversation.contact.name}`}
      submitLabel={scheduledFor ? 'Schedule template' : 'Send template'}
      formState={{ isDirty: isDirty || header.media !== undefined, isSubmitting, errors }}
      isSubmitDisabled={!isComplete}
      onSubmit={submitForm}
      banner={
        <PreviewPanel>
          <TemplateBubble
            template={filledTemplate}
            body={body}
            media={header.media}
            frame={{ tone: 'outbound', side: 'right' }}
          />
        </PreviewPanel>
      }
    >
      <HeaderMediaField header={header} />
      {template.variables.map((variable, index) => {
        const { key, example, button_index } = variable;
        const nextKey = template.variables[index + 1]?.key;
        const url = button_index !== null && template.buttons[button_index]?.url;
        return (
          <View key={key}>
            <FormTextField
              control={form.control}
              name={`values.${key}`}
              label={formatVariableLabel(variable, template)}
              placeholder={example ? `For example: ${example}` : undefined}
              autoCapitalize={url ? 'none' : 'sentences'}
              returnKeyType={nextKey ? 'next' : 'done'}
              submitBehavior={nextKey ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => nextKey && form.setFocus(`values.${nextKey}`)}
            />
            {url ? (
              <Hint text={fillPlaceholders(url, () => filledTemplate.values[key] || '…')} />
            ) : null}
          </View>
        );
      })}
      <SendTimeField
        conversation={conversation}
        messageType="template"
        value={scheduledFor}
        isInvalid={errors.scheduledFor !== undefined}
        onChange={(value) => form.setValue('scheduledFor', value, { shouldValidate: true })}
      />
    </FormScreen>
  );
}
