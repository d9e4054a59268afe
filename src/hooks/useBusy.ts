import { useRef, useState } from 'react';

/** Wraps work so that a second tap does nothing until the first has finished. */
export function useBusy<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
) {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let two taps in one frame both through.
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work(...args);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy] as const;
}
