import { ChipChoice, type Option } from '../components/ChipChoice';
import { ScrollColumn } from '../components/ScrollColumn';
import { Sheet } from '../components/Sheet';
import type { QueueSort } from '../domain/queueOrder';
import type { ScreenProps } from '../navigation/types';
import { useViewStore } from '../store/viewStore';

const SORTS: Option<QueueSort>[] = [
  { value: 'status', label: 'Status', icon: 'progress-clock' },
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-ascending' },
  { value: 'year', label: 'Year', icon: 'calendar' },
  { value: 'length', label: 'Length', icon: 'timer-outline' },
  { value: 'rating', label: 'My rating', icon: 'star' },
];

export function QueueSortScreen({ navigation }: ScreenProps<'QueueSort'>) {
  const sort = useViewStore(state => state.queueSort);

  function choose(queueSort: QueueSort) {
    useViewStore.setState({ queueSort });
    navigation.goBack();
  }

  return (
    <Sheet
      title="Sort by"
      subtitle="The newest, shortest or best rated come first"
    >
      <ScrollColumn>
        <ChipChoice
          label="Order"
          options={SORTS}
          value={sort}
          onChange={choose}
        />
      </ScrollColumn>
    </Sheet>
  );
}
