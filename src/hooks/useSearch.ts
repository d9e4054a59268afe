import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** `text` follows the keyboard. `query` follows once typing pauses, and at once when the field is cleared. */
export function useSearch() {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setSettled(text),
      text === '' ? 0 : DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, query: text === '' ? '' : settled };
}
