import type { ImportSummary } from '../../transfer/import/types';
import { formatCount, formatWatches, plural } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Figures } from '../Figures';
import { Row } from '../Row';
import { ConfirmStep } from './ConfirmStep';

function Tally({
  title,
  lines,
}: {
  title: string;
  lines: ImportSummary['skipped'];
}) {
  const counted = lines.filter(line => line.count > 0);
  return (
    counted.length > 0 && (
      <Card title={title}>
        {counted.map(({ reason, count }) => (
          <Row key={reason} accessible>
            <AppText color="muted" fills>
              {reason}
            </AppText>
            <AppText variant="name">{formatCount(count)}</AppText>
          </Row>
        ))}
      </Card>
    )
  );
}

interface Props {
  summary: ImportSummary;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function ImportPreview({ summary, ...buttons }: Props) {
  const { source, titlesAdded, watchesAdded, titlesFilledIn, examples } =
    summary;
  const addsNothing = titlesAdded + watchesAdded + titlesFilledIn === 0;
  return (
    <ConfirmStep label="Import" disabled={addsNothing} {...buttons}>
      <AppText role="heading" variant="title">
        {source}
      </AppText>
      <AppText color="muted">
        {addsNothing
          ? 'This file holds nothing new.'
          : 'Importing this file adds:'}
      </AppText>
      <Figures
        figures={[
          { value: plural(titlesAdded, 'title'), caption: 'to your library' },
          { value: formatWatches(watchesAdded), caption: 'to your log' },
        ]}
      />
      {examples.length > 0 && (
        <Card
          title={titlesAdded > examples.length ? 'Among them' : 'New titles'}
        >
          {examples.map((name, position) => (
            <AppText key={position} numberOfLines={1}>
              {name}
            </AppText>
          ))}
        </Card>
      )}
      <Tally
        title="Already there"
        lines={[
          { reason: 'Titles', count: summary.titlesAlreadyThere },
          {
            reason: 'Of those, gaining missing details',
            count: titlesFilledIn,
          },
          { reason: 'Watches', count: summary.watchesAlreadyThere },
        ]}
      />
      <Tally title="Skipped" lines={summary.skipped} />
    </ConfirmStep>
  );
}
