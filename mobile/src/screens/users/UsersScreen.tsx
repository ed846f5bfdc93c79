import type { InvitedUser, User } from '@haulgate/domain';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tag } from '../../components/Tag';
import { inactiveTag } from '../../features/masters/Standing';
import { InviteSheet } from '../../features/users/InviteSheet';
import { showInvitation } from '../../features/users/showInvitation';
import { usersQuery } from '../../features/users/userApi';
import { dotted, roleNames } from '../../format/words';
import { useSearch, useSearchedList } from '../../hooks/useSearch';
import { open } from '../../navigation/routes';
import { openSheet } from '../../navigation/sheets';

async function invite(): Promise<void> {
  const invited = await openSheet<InvitedUser>((close) => <InviteSheet onInvited={close} />);
  if (invited) await showInvitation(invited);
}

const renderUser = ({ id, name, email, role, active, hasJoined }: User) => (
  <Card isTight>
    <ListRow
      lead={<Avatar name={name} />}
      title={name}
      detail={dotted(roleNames[role], email)}
      tags={
        active ? (
          !hasJoined && <Tag label="Invited" icon="mail-outline" tone="amber" />
        ) : (
          <Tag {...inactiveTag} />
        )
      }
      onPress={() => open('User', { id })}
    />
  </Card>
);

export function UsersScreen() {
  const search = useSearch();
  const query = useSearchedList(usersQuery(search.q));
  return (
    <Screen title="Users" loadedAt={query.dataUpdatedAt}>
      <Toolbar>
        <SearchField placeholder="Name or email" {...search.field} />
      </Toolbar>
      <PagedList
        query={query}
        renderRow={renderUser}
        empty={{
          icon: 'people-outline',
          title: 'Nobody matches',
          hint: 'Try part of a name or an email.',
        }}
      />
      <FloatingButton label="Invite user" onPress={invite} />
    </Screen>
  );
}
