/** A failure whose message was written for the viewer, and is shown as it stands. */
export class ViewerError extends Error {}

export const explain = (error: unknown, otherwise: string) =>
  error instanceof ViewerError ? error.message : otherwise;
