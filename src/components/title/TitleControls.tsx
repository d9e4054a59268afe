import { useState } from 'react';
import { STATUS_OPTIONS } from '../../constants/statuses';
import { hasEpisodes } from '../../domain/progress';
import { useStack } from '../../hooks/useStack';
import { useActions } from '../../store/AppProvider';
import { attempt } from '../../store/feedback';
import type { Title } from '../../types/library';
import { Button } from '../Button';
import { ChipChoice } from '../ChipChoice';
import { EpisodeCard } from './EpisodeCard';

/** Status, episodes and logging on Title detail. Give it a new key once a watch has been logged. */
export function TitleControls({ title }: { title: Title }) {
  const actions = useActions();
  const navigation = useStack();
  const [unlogged, setUnlogged] = useState(0);
  const logWatch = () =>
    navigation.navigate('EntryEditor', {
      titleId: title.id,
      stepped: unlogged,
    });

  return (
    <>
      {title.isOneOff ? (
        <Button
          look="outline"
          icon="bookmark-plus-outline"
          label="Add to queue"
          onPress={() => attempt(() => actions.addToQueue(title.id))}
        />
      ) : (
        <ChipChoice
          label="Status"
          scrolls
          options={STATUS_OPTIONS}
          value={title.status}
          onChange={status =>
            attempt(() => actions.setStatus(title.id, status))
          }
        />
      )}
      {hasEpisodes(title.kind) && (
        <EpisodeCard
          title={title}
          unlogged={unlogged}
          onStepped={count =>
            setUnlogged(before => Math.max(0, before + count))
          }
          onLog={logWatch}
        />
      )}
      <Button label="Log watch" onPress={logWatch} />
    </>
  );
}
