import {
  accountInactive,
  invalidCredentials,
  parseInput,
  roles,
  signInInput,
  unauthenticated,
} from '@haulgate/domain';

export const standInPassword = 'the stand-in password';

const organization = {
  id: '00000000-0000-4000-8000-000000000100',
  name: 'Stand-in Works',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** The spec's fake sign-in: a fixed password, fixed tokens, and a table of profiles that tests may edit. */
export function fakeSignIn() {
  const profiles = Object.fromEntries(
    roles.map((role, index) => {
      const id = `00000000-0000-4000-8000-00000000000${index}`;
      const person = {
        id,
        authSubject: id,
        role,
        name: `Test ${role}`,
        email: `${role}@stand-in.example`,
      };
      return [
        role,
        {
          ...person,
          orgId: organization.id,
          organization,
          active: true,
          hasJoined: true,
          pushTokens: [],
        },
      ];
    }),
  );

  function admit(isTheOne, refusal) {
    const profile = Object.values(profiles).find(isTheOne);
    if (!profile) throw refusal();
    if (!profile.active) throw accountInactive();
    return profile;
  }
  const tokensOf = ({ role }) => ({
    accessToken: `access-${role}`,
    refreshToken: `refresh-${role}`,
    expiresIn: 900,
  });

  return {
    profiles,
    identify: (token) =>
      admit((profile) => tokensOf(profile).accessToken === token, unauthenticated),
    calls: {
      'POST /auth/sign-in'(body) {
        const { email, password } = parseInput(signInInput, body);
        return tokensOf(
          admit(
            (profile) => profile.email === email && password === standInPassword,
            invalidCredentials,
          ),
        );
      },
      'POST /auth/refresh': ({ refreshToken }) =>
        tokensOf(
          admit((profile) => tokensOf(profile).refreshToken === refreshToken, unauthenticated),
        ),
      'POST /auth/sign-out': () => undefined,
    },
  };
}
