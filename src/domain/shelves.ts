import type { Status } from '../constants/statuses';
import type { Title } from '../types/library';
import { latestChangeFirst } from './queueOrder';

const SHELF_LENGTH = 10;

/** The first titles of one status, in the Queue's own order. */
export const shelf = (titles: readonly Title[], status: Status) =>
  latestChangeFirst(titles.filter(title => title.status === status)).slice(
    0,
    SHELF_LENGTH,
  );
