import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, message, action }: Props) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={70} color="accent" />
      <AppText color="muted" isCentred>
        {message}
      </AppText>
      {action && <Button {...action} look="outline" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingVertical: 24,
  },
  action: { minWidth: 140 },
});
