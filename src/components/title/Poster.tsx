import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { leadGenre } from '../../constants/genres';
import { KINDS } from '../../constants/kinds';
import { colors, genreColors, radii } from '../../constants/theme';
import type { Title } from '../../types/library';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Wash } from '../Wash';

interface Props {
  title: Pick<Title, 'name' | 'kind' | 'genres'>;
}

/** There are no images offline, so a poster is drawn: the genre's wash, the kind's icon and the name. */
export function Poster({
  title: { name, kind, genres },
  children,
}: PropsWithChildren<Props>) {
  return (
    <View style={styles.poster}>
      <Wash color={genreColors[leadGenre(genres)]} strength={0.8} />
      <Icon
        name={KINDS[kind].icon}
        size={112}
        color="watermark"
        style={styles.watermark}
      />
      <AppText variant="heading" numberOfLines={3}>
        {name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    width: 130,
    minHeight: 195,
    justifyContent: 'flex-end',
    gap: 5,
    padding: 12,
    paddingTop: 72,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.accentHairline,
    borderRadius: radii.card,
    backgroundColor: colors.poster,
  },
  watermark: { position: 'absolute', top: 4, left: -16 },
});
