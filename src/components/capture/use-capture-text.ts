import { useRef, useState } from 'react';

import { getSubmittedText, parseCapture } from '../../domain/capture';
import type { NewItem } from '../../domain/item';
import { NativeTextTracker } from './native-text-tracker';

interface Draft {
  text: string;
  /** Set once the user has chosen to keep a trailing interval as plain text. */
  isLiteral: boolean;
}

const EMPTY_DRAFT: Draft = { text: '', isLiteral: false };

export interface CaptureHandlers {
  /** Returns false to refuse the items, which keeps the text in the field. */
  onSubmit(items: NewItem[]): boolean;
  onChangeText?(text: string): void;
}

/** The state of the capture field, and the handlers of its input. */
export function useCaptureText({ onSubmit, onChangeText }: CaptureHandlers) {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  // Several native events can arrive before the next render.
  const latestDraft = useRef(draft);
  const [tracker] = useState(() => new NativeTextTracker());

  function updateDraft(text: string, isLiteral = latestDraft.current.isLiteral) {
    latestDraft.current = { text, isLiteral: isLiteral && text !== '' };
    setDraft(latestDraft.current);
    onChangeText?.(text);
  }

  function clear() {
    tracker.markCleared();
    updateDraft('');
  }

  /** Returns whether the field is empty afterwards. Over-long lines stay in it. */
  function submit(text = latestDraft.current.text): boolean {
    const { items, overlongLines } = parseCapture(text, latestDraft.current.isLiteral);
    if (items.length > 0 && !onSubmit(items)) {
      updateDraft(text);
      return false;
    }
    if (overlongLines.length > 0) {
      updateDraft(overlongLines.join('\n'));
      return false;
    }
    clear();
    return true;
  }

  function handleChangeText(reportedText: string) {
    const text = tracker.read(reportedText);
    // Pasted lines arrive here, and so does Return on iOS after a paste.
    const submittedText = getSubmittedText(latestDraft.current.text, text);
    if (submittedText === null) {
      updateDraft(text);
    } else {
      submit(submittedText);
    }
  }

  return {
    ...draft,
    clear,
    submit,
    handleChangeText,
    handleSubmitText: (reportedText: string) => submit(tracker.readSubmitted(reportedText)),
    keepIntervalAsText: () => updateDraft(latestDraft.current.text, true),
  };
}
