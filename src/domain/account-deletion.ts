import { formatCount, quoteNames } from './format';

export interface DeletionImpact {
  /** The lists that the user owns and other people have joined. */
  sharedListNames: string[];
  /** The distinct other members of those lists. */
  affectedMemberCount: number;
  joinedListCount: number;
}

/** Returns the paragraphs that tell the user what they and other members will lose. */
export function describeAccountDeletion(impact: DeletionImpact): string {
  const { sharedListNames, affectedMemberCount, joinedListCount } = impact;
  const paragraphs = [
    'Your lists and templates will be erased from this phone and the server. This can’t be undone.',
  ];
  if (sharedListNames.length > 0) {
    const people = formatCount(affectedMemberCount, 'other person', 'other people');
    const lists = quoteNames(sharedListNames, (count) => formatCount(count, 'more list'));
    paragraphs.push(`${people} will lose ${lists}, with every item.`);
  }
  if (joinedListCount > 0) {
    const lists = formatCount(joinedListCount, 'list');
    paragraphs.push(`You will leave the ${lists} you joined. Items you added there stay.`);
  }
  return paragraphs.join('\n\n');
}
