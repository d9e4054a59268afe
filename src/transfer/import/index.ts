export { mergeHistory } from './merge/mergeHistory';
export { readHistory } from './readHistory';
export { steadyDates } from './steadyDates';
