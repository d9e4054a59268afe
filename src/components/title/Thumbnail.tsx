import { StyleSheet, View } from 'react-native';
import { leadGenre } from '../../constants/genres';
import { KINDS } from '../../constants/kinds';
import { colors, genreColors } from '../../constants/theme';
import type { Title } from '../../types/library';
import { Icon } from '../Icon';
import { Wash } from '../Wash';

export function Thumbnail({ title: { kind, genres } }: { title: Title }) {
  return (
    <View style={styles.thumbnail}>
      <Wash color={genreColors[leadGenre(genres)]} strength={0.8} />
      <Icon name={KINDS[kind].icon} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 42,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.poster,
  },
});
