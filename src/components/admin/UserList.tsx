import { ActiveUserRow } from './ActiveUserRow';
import { AdminList } from './AdminList';
import type { AdminListProps } from './adminTabs';
import { DisabledUserRow } from './DisabledUserRow';
import { type User } from '../../api/users';
import { useUsersQuery } from '../../hooks/directory/useDirectory';
import { CardSection } from '../common/CardSection';

export function UserList({ search }: AdminListProps) {
  const query = useUsersQuery();

  return (
    <AdminList tab="users" query={query} search={search}>
      {(users) => <UserSections users={users} />}
    </AdminList>
  );
}

function UserSections({ users }: { users: User[] }) {
  const activeUsers = users.filter((user) => user.active);
  const disabledUsers = users.filter((user) => !user.active);
  const onlineCount = activeUsers.filter((user) => user.availability === 'online').length;

  return (
    <>
      {activeUsers.length > 0 && (
        <CardSection title={`Active · ${activeUsers.length}`} detail={`${onlineCount} online`}>
          {activeUsers.map((user, index) => (
            <ActiveUserRow key={user.id} user={user} hasDivider={index > 0} />
          ))}
        </CardSection>
      )}
      {disabledUsers.length > 0 && (
        <CardSection
          title={`Disabled · ${disabledUsers.length}`}
          hint="Disabled users can’t sign in. Their history is kept."
        >
          {disabledUsers.map((user, index) => (
            <DisabledUserRow key={user.id} user={user} hasDivider={index > 0} />
          ))}
        </CardSection>
      )}
    </>
  );
}
