import { describeAccountDeletion } from './account-deletion';

const NO_IMPACT = { sharedListNames: [], affectedMemberCount: 0, joinedListCount: 0 };

describe('describeAccountDeletion', () => {
  it('mentions nobody else when nothing is shared', () => {
    expect(describeAccountDeletion(NO_IMPACT)).not.toMatch(/other|joined/);
  });

  it.each([
    [['A'], 1, '1 other person will lose “A”,'],
    [['A', 'B'], 3, '3 other people will lose “A” and “B”,'],
    [['A', 'B', 'C', 'D', 'E'], 2, 'will lose “A”, “B”, “C” and 2 more lists,'],
  ])('names the shared lists %j', (sharedListNames, affectedMemberCount, expectedText) => {
    const impact = { ...NO_IMPACT, sharedListNames, affectedMemberCount };

    expect(describeAccountDeletion(impact)).toContain(expectedText);
  });

  it('says that items in joined lists stay', () => {
    expect(describeAccountDeletion({ ...NO_IMPACT, joinedListCount: 2 })).toContain(
      'You will leave the 2 lists you joined. Items you added there stay.',
    );
  });
});
