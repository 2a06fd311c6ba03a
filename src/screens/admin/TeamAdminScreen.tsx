import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type AdminTab, adminTabs } from '../../components/admin/adminTabs';
import { ProfessionalList } from '../../components/admin/ProfessionalList';
import { QueueList } from '../../components/admin/QueueList';
import { StageList } from '../../components/admin/StageList';
import { TagList } from '../../components/admin/TagList';
import { UserList } from '../../components/admin/UserList';
import { useCompany } from '../../hooks/session/useCompany';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { StackHeader } from '../../ui/StackHeader';
import { Tabs } from '../../ui/Tabs';

const lists = {
  users: UserList,
  queues: QueueList,
  tags: TagList,
  stages: StageList,
  professionals: ProfessionalList,
};

const tabOptions = (Object.keys(adminTabs) as AdminTab[]).map((value) => ({
  value,
  label: adminTabs[value].label,
}));

type Props = StaticScreenProps<{ tab?: AdminTab } | undefined>;

export function TeamAdminScreen({ route }: Props) {
  const navigation = useNavigation();
  const company = useCompany();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState(route.params?.tab ?? 'users');
  // Undefined while the search field is hidden.
  const [search, setSearch] = useState<string>();
  const { noun, formRoute } = adminTabs[tab];
  const List = lists[tab];

  const actions = (
    <>
      {search === undefined ? (
        <IconButton icon={Search} label="Search" onPress={() => setSearch('')} />
      ) : (
        <IconButton icon={X} label="Close search" onPress={() => setSearch(undefined)} />
      )}
      <IconButton
        icon={Building2}
        label="Company settings"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('CompanyForm')}
      />
      <IconButton
        icon={Plus}
        label={`New ${noun}`}
        variant="primary"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate(formRoute)}
      />
    </>
  );

  return (
    <Screen background="page">
      <StackHeader
        title="Team admin"
        subtitle={company.name}
        background="surface"
        actions={actions}
        onBack={() => navigation.goBack()}
      >
        {search !== undefined && (
          <SearchField
            placeholder={`Search ${tab}`}
            autoFocus
            value={search}
            onChangeText={setSearch}
            style={styles.search}
          />
        )}
        <Tabs options={tabOptions} value={tab} onChange={setTab} isScrollable />
      </StackHeader>
      <List search={search ?? ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});
