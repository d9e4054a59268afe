import type { PropsWithChildren, ReactNode } from 'react';
import { Footer } from '../Footer';
import { ScrollColumn } from '../ScrollColumn';

/** One step of a restore or an import: what it has to say, over its buttons. */
export function Step({
  buttons,
  children,
}: PropsWithChildren<{ buttons: ReactNode }>) {
  return (
    <>
      <ScrollColumn>{children}</ScrollColumn>
      <Footer>{buttons}</Footer>
    </>
  );
}
