import { useState } from 'react';
import { ChipChoice } from '../components/ChipChoice';
import { Column } from '../components/Column';
import { FloatingButton } from '../components/FloatingButton';
import { IconButton } from '../components/IconButton';
import { QueueList } from '../components/queue/QueueList';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { TabHeader } from '../components/TabHeader';
import { KIND_OPTIONS, type Kind } from '../constants/kinds';
import { STATUS_OPTIONS, type Status } from '../constants/statuses';
import { useSearch } from '../hooks/useSearch';
import { useStack } from '../hooks/useStack';

const STATUS_FILTERS = [{ value: undefined, label: 'All' }, ...STATUS_OPTIONS];

export function QueueScreen() {
  const navigation = useStack();
  const { text, setText, query } = useSearch();
  const [status, setStatus] = useState<Status>();
  const [kind, setKind] = useState<Kind>();
  const addTitle = () => navigation.navigate('TitleEditor', {});

  function clear() {
    setText('');
    setStatus(undefined);
    setKind(undefined);
  }

  return (
    <Screen isTab>
      <Column fills>
        <TabHeader title="Queue">
          <IconButton
            icon="sort"
            label="Sort"
            onPress={() => navigation.navigate('QueueSort')}
          />
          <IconButton
            icon="dice-multiple-outline"
            label="Pick for tonight"
            onPress={() => navigation.navigate('TonightWish')}
          />
        </TabHeader>
        <SearchField
          placeholder="Title, director, genre or friend"
          value={text}
          onChangeText={setText}
        />
        <ChipChoice
          label="Status"
          scrolls
          options={STATUS_FILTERS}
          value={status}
          onChange={setStatus}
        />
        <ChipChoice
          label="Kind"
          scrolls
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
          onClear={() => setKind(undefined)}
        />
        <QueueList
          status={status}
          kind={kind}
          query={query}
          onAdd={addTitle}
          onClear={clear}
          onShowDropped={() => setStatus('dropped')}
        />
        <FloatingButton label="Add title" onPress={addTitle} />
      </Column>
    </Screen>
  );
}
