import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  isFailure?: boolean;
  title: string;
  message: string;
}

/** How a long job ended. */
export function Outcome({ isFailure, title, message }: Props) {
  return (
    <View role="alert" style={styles.outcome}>
      <Icon
        name={isFailure ? 'alert-circle-outline' : 'check-circle-outline'}
        size={70}
        color={isFailure ? 'accent' : 'success'}
      />
      <AppText role="heading" variant="headline" isCentred>
        {title}
      </AppText>
      <AppText selectable color="muted" isCentred>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 20,
  },
});
