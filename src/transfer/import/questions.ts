import type { ImportQuestion, ReadOptions } from './types';

/** Ends a reading. It starts again from the top once the viewer has answered. */
export class Unanswered extends Error {
  question: ImportQuestion;

  constructor(question: ImportQuestion) {
    super(question.prompt);
    this.question = question;
  }
}

interface Choice<Value extends string> extends ImportQuestion {
  options: { value: Value; label: string }[];
}

export function ask<Value extends string>(
  question: Choice<Value>,
  { answers }: ReadOptions,
): Value {
  const answer = answers[question.id];
  const chosen = question.options.find(({ value }) => value === answer);
  if (!chosen) {
    throw new Unanswered(question);
  }
  return chosen.value;
}

export const askIfWatched = (detail: string, options: ReadOptions) =>
  ask(
    {
      id: 'status',
      prompt: 'Have you watched these?',
      detail,
      options: [
        { value: 'watched', label: 'Watched' },
        { value: 'queued', label: 'Watchlist' },
      ],
    },
    options,
  );
