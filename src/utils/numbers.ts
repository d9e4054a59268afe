export const clamp = (value: number, min: number, max: number) =>
  Math.min(Math.max(value, min), max);

export const sum = (values: readonly number[]) =>
  values.reduce((total, value) => total + value, 0);

/** Undefined when there is nothing to average. */
export const mean = (values: readonly number[]) =>
  values.length > 0 ? sum(values) / values.length : undefined;
