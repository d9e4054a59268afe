import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Row } from './Row';
import { SideScroller } from './SideScroller';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Makes the choice optional: tapping the chosen chip again calls this. */
  onClear?: () => void;
  /** One line that scrolls sideways, instead of wrapping. */
  scrolls?: boolean;
}

/** Pill chips, of which one is chosen. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  onClear,
  scrolls,
}: Props<Value>) {
  const chips = (
    <Row
      role={onClear ? 'group' : 'radiogroup'}
      aria-label={label}
      wraps={!scrolls}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          role={onClear ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          isOn={option.value === value}
          onPress={
            option.value === value && onClear
              ? onClear
              : () => onChange(option.value)
          }
        />
      ))}
    </Row>
  );
  return scrolls ? <SideScroller>{chips}</SideScroller> : chips;
}
