import Slider from '@react-native-community/slider';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import type { Range } from '../../constants/limits';
import { colors, sizes } from '../../constants/theme';
import { useActions } from '../../store/AppProvider';
import { attempt } from '../../store/feedback';
import { useLibrary } from '../../store/LibraryProvider';
import { goalField } from '../../utils/formRules';
import { clamp } from '../../utils/numbers';
import { TextField } from '../form/TextField';
import { Row } from '../Row';
import { StepButton } from '../StepButton';

interface Props {
  goal: 'dailyGoalMin' | 'yearlyGoalTitles';
  label: string;
  range: Range & { step: number };
}

/** A goal is written only once it is settled, so that no value on the way there earns a badge. */
export function GoalSetting({ goal, label, range }: Props) {
  const { min, max, step } = range;
  const actions = useActions();
  const saved = useLibrary().settings[goal];
  const [moved, setMoved] = useState<number>();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const isDragging = useRef(false);
  const value = moved ?? saved;

  function show(next: number) {
    setMoved(next);
    setTyped(undefined);
    setError(undefined);
  }

  async function save(next: number) {
    isDragging.current = false;
    show(next);
    await attempt(() => actions.setGoals({ [goal]: next }));
    setMoved(latest => (latest === next ? undefined : latest));
  }

  function saveTyped() {
    if (typed === undefined) {
      return;
    }
    const result = v.safeParse(goalField(range), typed);
    if (result.success) {
      save(result.output);
    } else {
      setError(result.issues[0].message);
    }
  }

  // Leaving the screen does not blur the field.
  const saveOnLeaving = useEffectEvent(saveTyped);
  useEffect(() => () => saveOnLeaving(), []);

  const stepBy = (by: number) => save(clamp(value + by, min, max));

  return (
    <View style={styles.setting}>
      <TextField
        label={label}
        value={typed ?? String(value)}
        error={error}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={setTyped}
        onBlur={saveTyped}
      />
      <Row>
        <StepButton
          by={-step}
          subject={label}
          disabled={value === min}
          onStep={stepBy}
        />
        <View style={styles.track}>
          <Slider
            accessibilityLabel={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            tapToSeek
            onSlidingStart={() => (isDragging.current = true)}
            // A screen reader moves the slider without ever releasing it.
            onValueChange={next =>
              isDragging.current ? show(next) : next !== value && save(next)
            }
            onSlidingComplete={save}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.starOff}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
        <StepButton
          by={step}
          subject={label}
          disabled={value === max}
          onStep={stepBy}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: 8, paddingVertical: 8 },
  track: { flex: 1 },
  slider: { height: sizes.touch },
});
