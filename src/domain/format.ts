import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const MAX_QUOTED_NAME_COUNT = 3;

// A flag, or one code point with its combining marks, skin tone, tags and joined code points.
const FIRST_GRAPHEME =
  /^(?:[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.)*)/u;

/** Returns "1 item" or "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "25 min", "3 h" or "2 d". The shortest result is "1 min". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const hourCount = Math.round(durationMs / HOUR_MS);
  return hourCount < 24 ? `${hourCount} h` : `${Math.round(durationMs / DAY_MS)} d`;
}

/** Returns "just now" or, for example, "5 min ago". */
export function formatTimeAgo(time: number, now: number): string {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  return minuteCount < 1 ? 'just now' : `${formatDuration(minuteCount * MINUTE_MS)} ago`;
}

/** Returns the first letter in upper case, or the whole first emoji. Hermes has no Intl.Segmenter. */
export function getInitial(name: string): string {
  const visibleName = name.replace(/^[\s\p{Cf}]+/u, '');
  return FIRST_GRAPHEME.exec(visibleName)?.[0].toUpperCase() ?? '';
}

/** Returns user text in quotation marks for use in a message, cut after `maxLength` code points. */
export function quoteText(text: string, maxLength = 60): string {
  const codePoints = Array.from(text);
  const isCut = codePoints.length > maxLength;
  return `“${isCut ? `${codePoints.slice(0, maxLength).join('').trimEnd()}…` : text}”`;
}

/** Returns, for example, “A”, “B” and “C”, or “A”, “B”, “C” and 2 more. */
export function quoteNames(
  names: string[],
  formatOmitted = (count: number) => `${count} more`,
): string {
  const parts = names.slice(0, MAX_QUOTED_NAME_COUNT).map((name) => quoteText(name));
  if (names.length > MAX_QUOTED_NAME_COUNT) {
    parts.push(formatOmitted(names.length - MAX_QUOTED_NAME_COUNT));
  }
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}
