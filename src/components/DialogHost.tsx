import { useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { useMotion } from '../hooks/useMotion';
import { useDialogStore, type Question } from '../store/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { TextField } from './form/TextField';

/** Draws the question that `ask` has put. */
export function DialogHost() {
  const open = useDialogStore(state => state.open);
  return open && <Dialog key={open.question.title} {...open} />;
}

function Dialog({
  question,
  close,
}: {
  question: Question;
  close: (answer?: string) => void;
}) {
  const {
    title,
    message,
    choices,
    cancelLabel = 'Cancel',
    safetyWord,
  } = question;
  const [typed, setTyped] = useState('');
  const scale = useMotion(1, { from: 0.92, duration: 160 });
  const cancel = () => close();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Animated.View style={[styles.dialog, { transform: [{ scale }] }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="headline" isCentred>
              {title}
            </AppText>
            <AppText color="muted" isCentred>
              {message}
            </AppText>
            {safetyWord && (
              <TextField
                label={`Type ${safetyWord} to confirm`}
                value={typed}
                onChangeText={setTyped}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            )}
            <View
              style={[
                styles.buttons,
                choices.length === 1 && styles.sideBySide,
              ]}
            >
              {choices.map(({ answer, label, isDestructive }) => (
                <Button
                  key={answer}
                  label={label}
                  look={isDestructive ? 'danger' : 'primary'}
                  disabled={
                    safetyWord !== undefined && typed.trim() !== safetyWord
                  }
                  onPress={() => close(answer)}
                  style={styles.button}
                />
              ))}
              <Button
                label={cancelLabel}
                look="neutral"
                onPress={cancel}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '85%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: 10, padding: sizes.gutter },
  buttons: { gap: 10, marginTop: 10 },
  sideBySide: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
