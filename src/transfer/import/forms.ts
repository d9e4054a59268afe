import type { Title } from '../../types/library';
import type { Form } from './types';

/** Undefined where it could be either: documentaries and anime come as films and as series. */
export function formOf({
  kind,
  episodesTotal,
  runtimeMin,
}: Pick<Title, 'kind' | 'episodesTotal' | 'runtimeMin'>): Form | undefined {
  switch (kind) {
    case 'film':
    case 'short':
      return 'film';
    case 'series':
      return 'series';
    case 'anime':
      if (episodesTotal === undefined) {
        return runtimeMin === undefined ? undefined : 'film';
      }
      return episodesTotal > 1 ? 'series' : 'film';
    case 'documentary':
      return undefined;
  }
}

export const formsConflict = (a: Form | undefined, b: Form | undefined) =>
  a !== undefined && b !== undefined && a !== b;
