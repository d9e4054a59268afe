import type { GenreSlot } from '../constants/genres';
import { colors, genreColors } from '../constants/theme';
import { Wash } from './Wash';

/** A screen's backdrop: a genre's colour or, without one, the warm accent. */
export function HeroWash({
  genre,
  isTall,
}: {
  genre?: GenreSlot;
  isTall?: boolean;
}) {
  return (
    <Wash
      color={genre ? genreColors[genre] : colors.accent}
      strength={genre ? 0.5 : 0.28}
      height={isTall ? '70%' : 340}
    />
  );
}
