import { Button } from '../components/Button';
import { ChipChoice } from '../components/ChipChoice';
import { Footer } from '../components/Footer';
import { Field } from '../components/form/Field';
import { ScrollColumn } from '../components/ScrollColumn';
import { Sheet } from '../components/Sheet';
import { STAR_VALUES } from '../constants/limits';
import { MOOD_OPTIONS, type MoodStep } from '../constants/moods';
import type { ScreenProps } from '../navigation/types';
import { useViewStore } from '../store/viewStore';
import { plural } from '../utils/format';

const STAR_OPTIONS = STAR_VALUES.map(value => ({
  value,
  label: plural(value, 'star'),
}));

const setStars = (logStars?: number) => useViewStore.setState({ logStars });
const setMood = (logMood?: MoodStep) => useViewStore.setState({ logMood });

export function LogFilterScreen({ navigation }: ScreenProps<'LogFilter'>) {
  const { logStars, logMood } = useViewStore();
  return (
    <Sheet title="Filter the log">
      <ScrollColumn>
        <Field label="Stars">
          <ChipChoice
            label="Stars"
            options={STAR_OPTIONS}
            value={logStars}
            onChange={setStars}
            onClear={setStars}
          />
        </Field>
        <Field label="Mood">
          <ChipChoice
            label="Mood"
            options={MOOD_OPTIONS}
            value={logMood}
            onChange={setMood}
            onClear={setMood}
          />
        </Field>
      </ScrollColumn>
      <Footer>
        <Button label="Done" onPress={navigation.goBack} />
      </Footer>
    </Sheet>
  );
}
