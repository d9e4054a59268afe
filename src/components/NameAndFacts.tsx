import { AppText } from './AppText';

/** The two usual lines of a row. */
export function NameAndFacts({ name, facts }: { name: string; facts: string }) {
  return (
    <>
      <AppText variant="name" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="caption" color="muted" numberOfLines={2}>
        {facts}
      </AppText>
    </>
  );
}
