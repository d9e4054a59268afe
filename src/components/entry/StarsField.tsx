import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';
import starImage from '../../../assets/images/star.png';
import { STAR_VALUES } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { plural } from '../../utils/format';
import { Field } from '../form/Field';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import type { EntryControl } from './entryForm';

// React 19 ignores the library's defaultProps, and without these it draws nothing.
const ONE_STAR = {
  count: 1,
  size: 42,
  isDisabled: true,
  showRating: false,
  starImage,
  selectedColor: colors.star,
  unSelectedColor: colors.starOff,
};

export function StarsField({ control }: { control: EntryControl }) {
  const { field, fieldState } = useController({ control, name: 'stars' });
  const stars = field.value ?? 0;
  return (
    <Field
      label={
        Number.isInteger(stars) ? 'Stars' : `Stars (${stars}, as imported)`
      }
      error={fieldState.error?.message}
    >
      <Row role="radiogroup" aria-label="Stars" gap={4} style={styles.stars}>
        {STAR_VALUES.map(step => (
          // The library's stars have no role or name, so each sits in a control that has.
          <Touchable
            key={step}
            role="radio"
            aria-label={plural(step, 'star')}
            aria-checked={step === stars}
            onPress={() => field.onChange(step)}
          >
            <View aria-hidden style={styles.drawing}>
              <AirbnbRating
                {...ONE_STAR}
                defaultRating={stars >= step ? 1 : 0}
              />
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
});
