import type { PastedTitle } from '../../domain/pastedList';
import { formatCount, joinFacts } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';

const MOST_SHOWN = 50;

const PROBLEMS = {
  'already-there': 'Already there',
  repeated: 'Listed twice',
  'too-long': 'Too long',
};

export function PastePreview({
  lines,
  newCount,
}: {
  lines: PastedTitle[];
  newCount: number;
}) {
  const skipped = lines.length - newCount;
  return (
    <Card
      title="Preview"
      aside={joinFacts(
        `${formatCount(newCount)} new`,
        skipped > 0 && `${formatCount(skipped)} left out`,
      )}
    >
      {lines.slice(0, MOST_SHOWN).map(({ name, year, problem }, position) => (
        <Row key={position} accessible>
          <Icon
            name={problem ? 'minus-circle-outline' : 'plus-circle'}
            size={18}
            color={problem ? 'faint' : 'accent'}
          />
          <AppText color={problem ? 'muted' : 'text'} numberOfLines={2} fills>
            {joinFacts(name, year)}
          </AppText>
          {problem && (
            <AppText variant="tag" color="star">
              {PROBLEMS[problem]}
            </AppText>
          )}
        </Row>
      ))}
      {lines.length > MOST_SHOWN && (
        <AppText color="muted">
          and {formatCount(lines.length - MOST_SHOWN)} more
        </AppText>
      )}
    </Card>
  );
}
