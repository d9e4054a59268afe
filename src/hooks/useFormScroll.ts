import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

// The scroll view measures from the top of the screen, and knows nothing of the bar above it or Save below.
const ROOM_FOR_BARS = 200;

/** A ref for a form's scroll view that lifts the focused field above the keyboard, as iOS does not for a note. */
export function useFormScroll() {
  const scrollRef = useRef<ScrollView>(null);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const field = TextInput.State.currentlyFocusedInput();
        if (field) {
          scrollRef.current?.scrollResponderScrollNativeHandleToKeyboard(
            field,
            ROOM_FOR_BARS,
            true,
          );
        }
      });
      return () => subscription.remove();
    }, []),
  );
  return scrollRef;
}
