import type { Title } from '../../types/library';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';

/** Who recommended a title and why, where the viewer has said. */
export function TipCard({ title: { recommendedBy, note } }: { title: Title }) {
  if (!recommendedBy && !note) {
    return null;
  }
  return (
    <Card>
      {recommendedBy && (
        <Row>
          <Icon name="account-voice" size={20} color="accent" />
          <AppText variant="name" fills>
            Recommended by {recommendedBy}
          </AppText>
        </Row>
      )}
      {note ? (
        <AppText selectable color="muted">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
