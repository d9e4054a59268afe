import * as v from 'valibot';
import { KIND_IDS } from '../../constants/kinds';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { readPastedList } from '../../domain/pastedList';
import type { Title } from '../../types/library';
import { optionalNameField } from '../../utils/formRules';

export const createPasteFormSchema = (titles: readonly Title[]) =>
  v.object({
    list: v.pipe(
      v.string(),
      v.transform(text => readPastedList(text, titles)),
      v.nonEmpty('Enter at least one title'),
      v.everyItem(
        line => line.problem !== 'too-long',
        `Put each title on its own line, in at most ${MAX_NAME_LENGTH} characters`,
      ),
      v.filterItems(line => !line.problem),
      v.nonEmpty('You already have all of these'),
    ),
    kind: v.picklist(KIND_IDS),
    recommendedBy: optionalNameField,
  });
