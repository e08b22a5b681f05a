import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, Platform, type ScrollView, TextInput } from 'react-native';

/** Leaves room for the hint or the error below a field. */
const INPUT_MARGIN = 32;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport) return;
  viewport.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) =>
    input.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      if (inputY + inputHeight <= viewportY + viewportHeight) return;
      // This calls back only when input is inside viewport, and its result excludes the scroll offset.
      input.measureLayout(viewport, (_contentX, contentY) =>
        scrollView.scrollTo({ y: contentY + inputHeight + INPUT_MARGIN - viewportHeight }),
      );
    }),
  );
}

/**
 * Returns the ref for a scroll view that shrinks when the keyboard opens. Android keeps the focused input
 * in view by itself. iOS does not do so for a multiline input.
 */
export function useScrollToFocusedInput(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) scrollToFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
