import { formatAverage } from '../utils/format';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function AverageStars({
  average,
  suffix = '',
}: {
  average: number | undefined;
  suffix?: string;
}) {
  return average === undefined ? (
    <AppText variant="caption" color="muted">
      Unrated
    </AppText>
  ) : (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={`${formatAverage(average)} stars on average`}
    >
      <Icon name="star" size={15} color="star" />
      <AppText variant="label">
        {formatAverage(average)}
        {suffix}
      </AppText>
    </Row>
  );
}
