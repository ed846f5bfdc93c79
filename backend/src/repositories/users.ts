import {
  searchKey,
  undispatchedStatuses,
  type Person,
  type Profile,
  type Role,
  type User,
} from '@haulgate/domain';
import type { SearchQuery } from '@haulgate/domain/queries';
import { sql, type Insertable, type Updateable } from 'kysely';
import { searchTextOf } from '../core/keys';
import type { Database } from '../database/connect';
import {
  allOf,
  containsAny,
  hasKey,
  jsonArray,
  jsonObject,
  literals,
  selectItem,
} from '../database/fragments';
import { keyTypes, selectPage } from '../database/paging';
import type { Row, Tables } from '../database/tables';

const personFields = ['id', 'name', 'role'] as const;
const userFields = [...personFields, 'authSubject', 'orgId', 'email', 'active'] as const;
const hasJoined = 'u.password_hash is not null';

const personJson = jsonObject<Person>('u', personFields);
const userJson = jsonObject<User>('u', userFields, { hasJoined });
const organizationJson = jsonObject<Profile['organization']>('o', [
  'id',
  'name',
  'timeZone',
  'currency',
  'createdAt',
]);
const profileJson = jsonObject<Profile>('u', userFields, {
  hasJoined,
  pushTokens: jsonArray(
    'distinct push_token',
    'sessions where org_id = u.org_id and user_id = u.id and push_token is not null',
  ),
  organization: `(select ${organizationJson} from organizations o where o.id = u.org_id)`,
});

/** SQL for the name of the user whose id is in `column` of `alias`. */
export const userName = (alias: string, column: string) =>
  `(select name from users where org_id = ${alias}.org_id and id = ${alias}.${column})`;

const selectUser =
  <Reply>(json: string) =>
  (db: Database, orgId: string, id: string) =>
    selectItem<Reply>(
      db,
      sql`select ${sql.raw(json)} as item from users u where org_id = ${orgId} and id = ${id}`,
    );

export const findUser = selectUser<User>(userJson);
export const findProfile = selectUser<Profile>(profileJson);

const selectUsers =
  <Reply>(item: string) =>
  (db: Database, orgId: string, query: SearchQuery) => {
    const matches = query.q && containsAny('search_text', [searchKey(query.q)]);
    const source = sql`users u where org_id = ${orgId} and ${allOf(matches)}`;
    const ordering = { keys: { 'u.sort_key': keyTypes.text, 'u.id': keyTypes.id } };
    return selectPage<Reply>(db, { item, source, ordering }, query);
  };

export const listUsers = selectUsers<User>(userJson);
export const listPeople = selectUsers<Person>(personJson);

const userRow = (db: Database, orgId: string, id: string) =>
  db.selectFrom('users').selectAll().where(hasKey(orgId, id));

export const findUserRow = (db: Database, orgId: string, id: string) =>
  userRow(db, orgId, id).executeTakeFirst();

export const lockUser = (db: Database, orgId: string, id: string) =>
  userRow(db, orgId, id).forNoKeyUpdate().executeTakeFirst();

/** Across organizations, since sign-in names none. The active account comes first. */
export const findAccountsByEmail = (db: Database, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .orderBy('active', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();

const searchText = ({ name, email }: Pick<User, 'name' | 'email'>) =>
  searchTextOf(searchKey(name), email);

export const insertUser = (db: Database, user: Omit<Insertable<Tables['users']>, 'searchText'>) =>
  db
    .insertInto('users')
    .values({ ...user, searchText: searchText(user) })
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUser = (db: Database, user: Row<'users'>, patch: Updateable<Tables['users']>) =>
  db
    .updateTable('users')
    .set({ ...patch, searchText: searchText({ ...user, ...patch }) })
    .where(hasKey(user.orgId, user.id))
    .execute();

/** Those in a role who can sign in. */
export async function findActiveIds(db: Database, orgId: string, role: Role): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where((where) => where.and({ orgId, role, active: true }))
    .where('passwordHash', 'is not', null)
    .execute();
  return users.map((user) => user.id);
}

const workload = {
  dispatcher: `shipments where org_id = u.org_id and dispatcher_id = u.id
    and status in (${literals(undispatchedStatuses)})`,
  cmu: `concerns where org_id = u.org_id and assignee_id = u.id and state = 'escalated'`,
};

/** Someone who was invited and has not joined gets work only when nobody else can take it. */
export const findLeastBusy = (db: Database, orgId: string, role: keyof typeof workload) =>
  selectItem<Person>(
    db,
    sql`select ${sql.raw(personJson)} as item from users u
      where org_id = ${orgId} and role = ${role} and active
      order by password_hash is null, (select count(*) from ${sql.raw(workload[role])}), created_at, id limit 1`,
  );
