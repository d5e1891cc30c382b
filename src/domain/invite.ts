import { formatCount, quoteText } from './format';
import { DAY_MS } from './time';

export interface Invite {
  code: string;
  /** Milliseconds since the Unix epoch. */
  expiresAt: number;
}

/** The code and the link follow the list name, which `parseCodeInput` relies on. */
export function buildInviteMessage(listName: string, code: string, apiUrl: string): string {
  const link = `${apiUrl.replace(/\/+$/, '')}/invite/${code}`;
  return `Join my list ${quoteText(listName)} on Tickback. Enter the code ${code} or open this link: ${link}`;
}

/** Returns "7 days" or "1 day", or null when less than a day remains. */
export function formatRemainingDays(expiresAt: number, now: number): string | null {
  const dayCount = (expiresAt - now) / DAY_MS;
  return dayCount < 1 ? null : formatCount(Math.round(dayCount), 'day');
}
