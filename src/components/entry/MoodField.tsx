import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MOOD_OPTIONS } from '../../constants/moods';
import { colors, radii } from '../../constants/theme';
import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { EntryControl } from './entryForm';

export function MoodField({ control }: { control: EntryControl }) {
  const { field, fieldState } = useController({ control, name: 'mood' });
  return (
    <Field label="Mood" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Mood" style={styles.grid}>
        {MOOD_OPTIONS.map(({ value, label, icon }) => {
          const isOn = value === field.value;
          const ink = isOn ? 'accentText' : 'muted';
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isOn}
              onPress={() => field.onChange(value)}
              style={[styles.mood, isOn && styles.on]}
            >
              <Icon name={icon} color={ink} />
              <AppText variant="tag" color={ink}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  mood: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 8,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radii.button,
    backgroundColor: colors.chip,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
