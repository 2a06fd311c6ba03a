import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import type { Conversation } from '../../api/conversations';
import { refreshTemplates } from '../../api/templates';
import { HeaderSearchField } from '../../components/common/HeaderSearchField';
import { QueryFallback } from '../../components/common/QueryFallback';
import { TemplateList } from '../../components/templates/TemplateList';
import { showErrorToast } from '../../hooks/common/showErrorToast';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useServerMutation } from '../../hooks/sync/useServerMutation';
import { useTemplates } from '../../hooks/templates/useTemplates';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { showToast } from '../../ui/toast';

type Props = StaticScreenProps<{ conversation: Conversation }>;

export function TemplatesScreen({ route }: Props) {
  const { conversation } = route.params;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useTemplates(conversation.connection_id);
  const refresh = useServerMutation(refreshTemplates);
  const [search, setSearch] = useState('');

  function refreshList(): void {
    refresh.mutate(conversation.connection_id, {
      onSuccess: () => showToast({ tone: 'success', title: 'Templates are up to date' }),
      onError: (error) => showErrorToast('Couldn’t refresh the templates', error),
    });
  }

  return (
    <Screen background="page">
      <StackHeader
        variant="close"
        title="Choose template"
        subtitle={`To ${conversation.contact.name}`}
        background="surface"
        hasDivider
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon={RefreshCw}
            label={isOnline ? 'Refresh templates' : 'Refresh needs a connection'}
            isBusy={refresh.isPending}
            isDisabled={!isOnline}
            onPress={refreshList}
          />
        }
      >
        <HeaderSearchField placeholder="Search templates" value={search} onChangeText={setSearch} />
      </StackHeader>
      {query.data ? (
        <TemplateList
          templates={query.data}
          search={search}
          onSelect={(template) => navigation.navigate('TemplateForm', { conversation, template })}
        />
      ) : (
        <QueryFallback query={query} variant="cards" />
      )}
    </Screen>
  );
}
