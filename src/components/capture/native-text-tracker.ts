import { countCodePoints } from '../../domain/text';

/** A keystroke that overtook a text update is already queued, so it arrives within this time. */
const STALE_TEXT_TIMEOUT_MS = 200;

/**
 * Follows the text of an input that is cleared while the user keeps typing. Native code discards
 * a text update when a keystroke arrived first, and then reports "MilkE" after "Milk" was cleared.
 */
export class NativeTextTracker {
  private nativeText = '';
  /** The start of `nativeText` that was cleared, while the input may still hold it. */
  private stalePrefix = '';
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the text that the input reported, without a prefix that was already cleared. */
  read(reportedText: string): string {
    const addedText = reportedText.slice(this.nativeText.length);
    const isNextKeystroke =
      reportedText.startsWith(this.nativeText) && countCodePoints(addedText) === 1;
    this.nativeText = reportedText;
    this.setStalePrefix(isNextKeystroke ? this.stalePrefix : '');
    return reportedText.slice(this.stalePrefix.length);
  }

  /** Returns the text of a submit event, which repeats the last reported text. */
  readSubmitted(reportedText: string): string {
    return reportedText === this.nativeText
      ? reportedText.slice(this.stalePrefix.length)
      : this.read(reportedText);
  }

  /** Records that the input was told to clear its text. */
  markCleared(): void {
    this.setStalePrefix(this.nativeText);
  }

  private setStalePrefix(prefix: string): void {
    clearTimeout(this.expiryTimer);
    this.stalePrefix = prefix;
    if (prefix !== '') {
      this.expiryTimer = setTimeout(() => this.setStalePrefix(''), STALE_TEXT_TIMEOUT_MS);
    }
  }
}
