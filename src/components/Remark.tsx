import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const TONES = {
  error: { name: 'alert-circle-outline', color: 'danger' },
  warning: { name: 'alert-outline', color: 'star' },
} as const;

/** An error or a warning, beside what it is about. */
export function Remark({
  tone,
  text,
}: {
  tone: keyof typeof TONES;
  text: string;
}) {
  return (
    <Row role="alert" aria-live="polite" gap={6}>
      <Icon {...TONES[tone]} size={16} />
      <AppText variant="caption" color={TONES[tone].color} fills>
        {text}
      </AppText>
    </Row>
  );
}
