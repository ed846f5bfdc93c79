import { hasDuty } from '@haulgate/domain';
import { Fragment } from 'react';
import { Card, Hairline } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { PersonCard } from '../../features/users/PersonCard';
import { dotted, roleNames } from '../../format/words';
import { open } from '../../navigation/routes';
import { useMe } from '../../store/account';

const destinations = [
  {
    screen: 'Masters',
    duty: 'manageMasters',
    title: 'Masters',
    detail: 'Vendors, vehicles and drivers',
    icon: 'truck-outline',
    tone: 'teal',
  },
  {
    screen: 'Users',
    duty: 'manageUsers',
    title: 'Users',
    detail: 'Invitations, roles and access',
    icon: 'people-outline',
    tone: 'blue',
  },
  {
    screen: 'Audit',
    duty: 'readAudit',
    title: 'Audit log',
    detail: 'Who did what, and when',
    icon: 'document-text-outline',
    tone: 'amber',
  },
] as const;

export function MenuScreen() {
  const me = useMe();
  return (
    <Screen title="Menu">
      <Scroll>
        <PersonCard user={me} detail={dotted(roleNames[me.role], me.organization.name)} />
        <Card isTight>
          <ListRow
            icon="person-outline"
            title="Profile"
            detail="Theme, password and sign out"
            onPress={() => open('Profile')}
          />
          {destinations.map(
            ({ screen, duty, ...row }) =>
              hasDuty(me, duty) && (
                <Fragment key={screen}>
                  <Hairline />
                  <ListRow {...row} onPress={() => open(screen)} />
                </Fragment>
              ),
          )}
        </Card>
      </Scroll>
    </Screen>
  );
}
