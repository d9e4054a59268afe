import { MOODS } from '../../constants/moods';
import { useViewStore } from '../../store/viewStore';
import { plural } from '../../utils/format';
import { Chip } from '../Chip';
import { Row } from '../Row';

/** The filters that are on, each a tap from off. */
export function ActiveFilters() {
  const { logStars, logMood } = useViewStore();
  return (
    <Row wraps>
      {logStars !== undefined && (
        <Chip
          role="checkbox"
          isOn
          icon="close"
          label={plural(logStars, 'star')}
          onPress={() => useViewStore.setState({ logStars: undefined })}
        />
      )}
      {logMood && (
        <Chip
          role="checkbox"
          isOn
          icon="close"
          label={MOODS[logMood].label}
          onPress={() => useViewStore.setState({ logMood: undefined })}
        />
      )}
    </Row>
  );
}
