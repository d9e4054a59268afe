import { v4 as uuid } from 'uuid';
import type { RuleContext } from '../types/library';
import { currentDay } from '../utils/clock';

export const presentContext = (): RuleContext => ({
  now: new Date().toISOString(),
  today: currentDay(),
  newId: () => uuid(),
});
