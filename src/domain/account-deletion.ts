import { formatCount, quoteText } from './format';

const MAX_NAMED_LIST_COUNT = 3;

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
    paragraphs.push(`${people} will lose ${formatListNames(sharedListNames)}, with every item.`);
  }
  if (joinedListCount > 0) {
    const lists = formatCount(joinedListCount, 'list');
    paragraphs.push(`You will leave the ${lists} you joined. Items you added there stay.`);
  }
  return paragraphs.join('\n\n');
}

function formatListNames(names: string[]): string {
  const parts = names.slice(0, MAX_NAMED_LIST_COUNT).map((name) => quoteText(name, 30));
  if (names.length > MAX_NAMED_LIST_COUNT) {
    parts.push(formatCount(names.length - MAX_NAMED_LIST_COUNT, 'more list'));
  }
  return parts.length === 1
    ? parts.join('')
    : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
