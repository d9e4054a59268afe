import { STAR_VALUES } from '../constants/limits';
import { plural } from '../utils/format';
import { Icon } from './Icon';
import { Row } from './Row';

export function Stars({ count }: { count: number }) {
  return (
    <Row gap={0} role="img" aria-label={plural(count, 'star')}>
      {STAR_VALUES.map(step =>
        count > step - 1 ? (
          <Icon
            key={step}
            name={count >= step ? 'star' : 'star-half-full'}
            size={14}
            color="star"
          />
        ) : (
          <Icon key={step} name="star-outline" size={14} color="starOff" />
        ),
      )}
    </Row>
  );
}
