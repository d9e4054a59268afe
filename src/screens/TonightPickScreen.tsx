import { useMemo, useState } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Footer } from '../components/Footer';
import { Hero } from '../components/Hero';
import { HeroWash } from '../components/HeroWash';
import { Icon } from '../components/Icon';
import { NavBar } from '../components/NavBar';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { allFacts } from '../components/title/describeTitle';
import { TipCard } from '../components/title/TipCard';
import { leadGenre } from '../constants/genres';
import { KINDS } from '../constants/kinds';
import { findTitle } from '../domain/library';
import { pickAnother, reasonsFor, titlesThatFit } from '../domain/tonight';
import type { ScreenProps } from '../navigation/types';
import { useLibrary } from '../store/LibraryProvider';
import { formatShare } from '../utils/format';

export function TonightPickScreen({
  navigation,
  route: { params: wish },
}: ScreenProps<'TonightPick'>) {
  const library = useLibrary();
  const fitting = useMemo(
    () => titlesThatFit(library.titles, wish),
    [library.titles, wish],
  );
  const [shown, setShown] = useState(() =>
    pickAnother(fitting, [], Math.random()),
  );
  const title = findTitle(library, shown.at(-1));

  if (!title) {
    return (
      <Screen>
        <NavBar />
        <EmptyState
          icon="dice-multiple-outline"
          message="Nothing in your queue fits"
        />
      </Screen>
    );
  }

  return (
    <Screen backdrop={<HeroWash isTall genre={leadGenre(title.genres)} />}>
      <NavBar />
      <ScrollColumn gap={16}>
        <Hero
          isTall
          icon={KINDS[title.kind].icon}
          eyebrow="Tonight’s pick"
          title={title.name}
          facts={allFacts(title)}
        />
        <Card
          title="Why this one"
          aside={formatShare(shown.length, fitting.length)}
        >
          {reasonsFor(title, wish).map(reason => (
            <Row key={reason}>
              <Icon name="check" size={18} color="accent" />
              <AppText fills>{reason}</AppText>
            </Row>
          ))}
        </Card>
        <TipCard title={title} />
      </ScrollColumn>
      <Footer>
        <Button
          label="Watch this"
          onPress={() =>
            navigation.replace('TitleDetail', { titleId: title.id })
          }
        />
        <Button
          look="outline"
          icon="dice-multiple-outline"
          label="Another"
          disabled={fitting.length < 2}
          onPress={() => setShown(pickAnother(fitting, shown, Math.random()))}
        />
      </Footer>
    </Screen>
  );
}
