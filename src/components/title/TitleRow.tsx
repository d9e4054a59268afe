import type { ReactNode } from 'react';
import { useStack } from '../../hooks/useStack';
import type { Title } from '../../types/library';
import { ListRow } from '../ListRow';
import { NameAndFacts } from '../NameAndFacts';
import { briefFacts } from './describeTitle';
import { Thumbnail } from './Thumbnail';

interface Props {
  title: Title;
  facts?: string;
  trailing?: ReactNode;
}

/** A title that opens its detail. */
export function TitleRow({
  title,
  facts = briefFacts(title),
  trailing,
}: Props) {
  const navigation = useStack();
  return (
    <ListRow
      leading={<Thumbnail title={title} />}
      trailing={trailing}
      onPress={() => navigation.navigate('TitleDetail', { titleId: title.id })}
    >
      <NameAndFacts name={title.name} facts={facts} />
    </ListRow>
  );
}
