import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { SectionHeading } from '../SectionHeading';

export function SettingsSection({
  title,
  intro,
  children,
}: PropsWithChildren<{ title: string; intro: string }>) {
  return (
    <View>
      <SectionHeading title={title} />
      <AppText color="muted" style={styles.intro}>
        {intro}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { marginVertical: 6 },
});
