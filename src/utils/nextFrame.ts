/** Lets the screen draw, and take a tap, before long work goes on. */
export const nextFrame = () =>
  new Promise<void>(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
