import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { Draft } from '../../stores/drafts';

/** Focuses the input when a reply or an edit starts, but not when one is restored from a draft. */
export function useInputFocus({ replyTo, edit }: Draft) {
  const inputRef = useRef<TextInput>(null);
  const subject = edit?.message ?? replyTo;
  const restoredSubjectRef = useRef(subject);

  useEffect(() => {
    if (subject && subject !== restoredSubjectRef.current) inputRef.current?.focus();
  }, [subject]);

  return inputRef;
}
