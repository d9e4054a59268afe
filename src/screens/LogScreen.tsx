import { Column } from '../components/Column';
import { FloatingButton } from '../components/FloatingButton';
import { IconButton } from '../components/IconButton';
import { ActiveFilters } from '../components/log/ActiveFilters';
import { LogList } from '../components/log/LogList';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { TabHeader } from '../components/TabHeader';
import { useSearch } from '../hooks/useSearch';
import { useStack } from '../hooks/useStack';
import { clearLogFilters, useViewStore } from '../store/viewStore';

export function LogScreen() {
  const navigation = useStack();
  const { text, setText, query } = useSearch();
  const { logStars, logMood } = useViewStore();
  const logWatch = () => navigation.navigate('EntryEditor', {});

  function clear() {
    setText('');
    clearLogFilters();
  }

  return (
    <Screen isTab>
      <Column fills>
        <TabHeader title="Log">
          <IconButton
            icon="filter-variant"
            label="Filter"
            onPress={() => navigation.navigate('LogFilter')}
          />
        </TabHeader>
        <SearchField
          placeholder="Search titles and notes"
          value={text}
          onChangeText={setText}
        />
        <ActiveFilters />
        <LogList
          query={query}
          stars={logStars}
          mood={logMood}
          onAdd={logWatch}
          onClear={clear}
        />
        <FloatingButton label="Log a watch" onPress={logWatch} />
      </Column>
    </Screen>
  );
}
