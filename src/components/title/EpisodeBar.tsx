import { progressOf } from '../../domain/progress';
import type { Title } from '../../types/library';
import { ProgressBar } from '../ProgressBar';

/** Draws nothing while the total is unknown. */
export function EpisodeBar({ title }: { title: Title }) {
  const fraction = progressOf(title);
  return (
    fraction !== undefined && (
      <ProgressBar label="Episodes watched" fraction={fraction} />
    )
  );
}
