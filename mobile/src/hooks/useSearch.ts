import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export interface Search {
  text: string;
  setText(text: string): void;
  /** `text`, trimmed and debounced for a request. Undefined when it is blank. */
  term: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [term, setTerm] = useState<string>();

  useEffect(() => {
    const nextTerm = text.trim() || undefined;
    if (nextTerm === term) {
      return;
    }
    const timer = setTimeout(() => setTerm(nextTerm), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [term, text]);

  return { text, setText, term };
}
