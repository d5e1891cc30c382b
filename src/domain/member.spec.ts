import { nameMembers } from './member';

function buildMembership(userId, fields = {}) {
  return { userId, displayName: '', role: 'member', joinedAt: 0, ...fields };
}

function getNames(memberships, currentUserId = 'a') {
  return nameMembers(memberships, currentUserId).map((member) => member.name);
}

const UNNAMED_MEMBERSHIPS = Array.from({ length: 20 }, (_, index) =>
  buildMembership(`user-${index * 37}`),
);

describe('nameMembers', () => {
  it('puts the owner first, and the others in order of joining', () => {
    const memberships = [
      buildMembership('a', { displayName: 'Tom', joinedAt: 2 }),
      buildMembership('b', { displayName: 'Maya', joinedAt: 3, role: 'owner' }),
      buildMembership('c', { displayName: 'Noor', joinedAt: 1 }),
    ];

    expect(getNames(memberships)).toEqual(['Maya', 'Noor', 'Tom']);
  });

  it('gives 20 unnamed members 20 different names', () => {
    expect(new Set(getNames(UNNAMED_MEMBERSHIPS)).size).toBe(20);
  });

  it('gives the same names on every device, whatever the order of the rows', () => {
    const reversedMemberships = [...UNNAMED_MEMBERSHIPS].reverse();

    expect(getNames(reversedMemberships, 'user-37')).toEqual(getNames(UNNAMED_MEMBERSHIPS));
  });

  it('keeps a generated name when another member leaves', () => {
    const [, expectedName] = getNames([buildMembership('a'), buildMembership('b')]);

    expect(getNames([buildMembership('b')])).toEqual([expectedName]);
  });

  it('numbers members who have the same display name', () => {
    const memberships = ['Tom', 'Tom 2', 'Tom'].map((displayName, joinedAt) =>
      buildMembership(`user-${joinedAt}`, { displayName, joinedAt }),
    );

    expect(getNames(memberships)).toEqual(['Tom', 'Tom 2', 'Tom 3']);
  });
});
