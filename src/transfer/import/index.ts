export { mergeHistory } from './merge/mergeHistory';
export { readHistory } from './readHistory';
