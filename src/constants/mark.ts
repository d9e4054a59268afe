const FLAME =
  'M50 95C32 95 18 81 18 63C18 50 23 41 29 33C30 37 33 39 36 40C35 25 44 12 58 5C56 16 61 23 68 31C75 39 82 49 82 63C82 81 68 95 50 95Z';

const hole = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export const MARK_SIZE = 100;

/** An ember with the holes of a film reel. Fill it with the even-odd rule. */
export const MARK_PATH = [
  FLAME,
  hole(50, 65, 3),
  hole(50, 49, 6.5),
  hole(65.25, 60, 6.5),
  hole(59.5, 78, 6.5),
  hole(40.5, 78, 6.5),
  hole(34.75, 60, 6.5),
].join('');
