import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
  isBusy?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  icon,
  label,
  detail,
  isBusy,
  isDestructive,
  ...props
}: Props) {
  return (
    <ListRow
      {...props}
      aria-busy={isBusy}
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="chevron-right" size={20} color="faint" />
        )
      }
    >
      <AppText variant="name" color={isDestructive ? 'danger' : 'text'}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      )}
    </ListRow>
  );
}
