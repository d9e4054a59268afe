import { hasEpisodesLeft } from '../../domain/progress';
import { useActions } from '../../store/AppProvider';
import { attempt } from '../../store/feedback';
import type { Title } from '../../types/library';
import { formatCount, plural } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';
import { StepButton } from '../StepButton';
import { episodeCount } from './describeTitle';
import { EpisodeBar } from './EpisodeBar';

interface Props {
  title: Title;
  /** Episodes counted with +1 that have no entry yet. */
  unlogged: number;
  onStepped: (count: number) => void;
  onLog: () => void;
}

export function EpisodeCard({ title, unlogged, onStepped, onLog }: Props) {
  const actions = useActions();
  const { id, episodesWatched, episodesTotal } = title;
  const step = (by: number) =>
    attempt(async () => onStepped(await actions.stepEpisodes(id, by)));
  const restart = () =>
    attempt(async () => {
      await actions.restartTitle(id);
      onStepped(-episodesWatched);
    });

  return (
    <Card>
      <Row>
        <StepButton by={-1} onStep={step} disabled={episodesWatched === 0} />
        <AppText aria-live="polite" variant="heading" isCentred fills>
          {episodesTotal
            ? `${formatCount(episodesWatched)} of ${plural(episodesTotal, 'episode')}`
            : episodeCount(title)}
        </AppText>
        <StepButton
          by={1}
          onStep={step}
          isMain
          disabled={!hasEpisodesLeft(title)}
        />
      </Row>
      <EpisodeBar title={title} />
      {unlogged > 0 && (
        <Button
          look="outline"
          label={`Log ${plural(unlogged, 'episode')}`}
          onPress={onLog}
        />
      )}
      {title.status === 'watched' && !title.isOneOff && (
        <Button
          look="outline"
          icon="replay"
          label="Watch again"
          onPress={restart}
        />
      )}
    </Card>
  );
}
