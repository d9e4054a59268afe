import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import type { Day } from '../../types/library';
import { localDayReader } from '../../utils/clock';
import type { DatePickerProps } from '../types';
import { pickerDates } from './pickerDates';

const LEAST_MARGIN = 10;

export function DatePicker({
  value,
  latest,
  onPick,
  onCancel,
}: DatePickerProps) {
  const insets = useSafeAreaInsets();
  const [dates] = useState(() => pickerDates(value, latest));
  const [stage, setStage] = useState<'open' | 'closing' | 'closed'>('open');
  const [picked, setPicked] = useState<Day | null>(null);

  // Answering unmounts the picker, so it waits until the iOS sheet has slid away. It goes through
  // state because the Android dialog keeps the callbacks that it was first given.
  const answer = useEffectEvent(() => (picked ? onPick(picked) : onCancel()));
  useEffect(() => {
    if (stage === 'closed') {
      answer();
    }
  }, [stage]);

  return (
    <DateTimePickerModal
      {...dates}
      mode="date"
      isVisible={stage === 'open'}
      onConfirm={date => {
        setPicked(localDayReader()(date.getTime()));
        setStage('closing');
      }}
      onCancel={() => setStage('closing')}
      onHide={() => setStage('closed')}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      isDarkModeEnabled
      themeVariant="dark"
      accentColor={colors.accent}
      buttonTextColorIOS={colors.accentText}
      pickerStyleIOS={styles.calendar}
      modalStyleIOS={{ marginBottom: Math.max(insets.bottom, LEAST_MARGIN) }}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
