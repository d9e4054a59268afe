const list = (text: string) => text.split(', ');

export const OPENINGS = list(
  'The Salt, Paper, Low, Night, Tin, Harbour, The Last, Winter, Glass, The Quiet, Copper, Borrowed, The Long, Velvet, Northern, The Hollow, Amber, Second, Wild, The Drowned, Electric, Small, The Ninth, Distant, Iron, Blue, The Crooked, Sunday, Bitter, Café',
);

export const NOUNS = list(
  'Road, Comets, Orbit, Kitchen, Birds, Lights, Ferry, Orchard, Signal, Tide, Weather, Country, Engine, Garden, Letters, Crossing, Hours, Parade, Island, Choir, Station, Rivers, Atlas, Summer, Bridge, Lantern, Witness, Harvest, Détour, Mirrors',
);

export const ENDINGS = list(
  'of Lisbon, at Dawn, in Winter, of Kyoto, after Dark, of Tromsø, on Fire, in Exile, of the North, by Night, Revisited, of São Paulo, in Bloom, at Sea, of Glass, Reborn, of Nowhere, in Reverse, under Snow, of Tomorrow, II, III, Forever, of Zürich',
);

export const DIRECTORS = list(
  'I. Varga, N. Hoshi, A. Reyes, L. Brandt, S. Okoye, M. Ortega, É. Marchand, K. Lindqvist, P. Nair, D. Castellan, Y. Demir, R. Whitlock, H. Seo, T. Mbeki, J. Kowalczyk, C. Duarte',
);

export const RECOMMENDERS = list(
  'Maya, Dad, film club, Jonas, Priya, the radio, Zoë',
);

export const REMARKS = [
  'The ferry scene changes the whole story.',
  'Slow start, lovely score.',
  'The last ten minutes, with no narration.',
  'Watched with the window open and the rain going.',
  'I guessed the twist and enjoyed it anyway.',
  'Twenty minutes too long, but I would not know what to cut.',
  'The sister deserved a story of her own.',
  'Laughed more than I meant to.',
  'Every frame could hang on a wall.',
  'Not the night for it; worth another try.',
  'That café argument felt overheard rather than written.',
  'Kept pausing to look at the maps on the wall.',
  'It trusts you to keep up, and I mostly did.',
  'Rang Dad straight afterwards.',
  'The villain has a point, which is the trouble.',
  'Still humming the closing song.',
];
