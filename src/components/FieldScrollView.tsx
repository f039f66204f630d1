import { useRef } from 'react';
import type { ComponentRef, RefObject } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import type { LayoutChangeEvent, ScrollViewProps, View } from 'react-native';

/** Room below the input for its hint or error. */
const INPUT_MARGIN = 36;

/**
 * Keeps the focused input in view when the keyboard shrinks the viewport. Android's scroll view
 * does that itself; iOS scrolls on focus, before `KeyboardAvoidingView` has applied its padding.
 */
export function FieldScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const scrollOffset = useRef(0);
  if (Platform.OS !== 'ios') return <ScrollView {...props} />;

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !content.current) return;
    input.measureLayout(content.current, (_left, top, _width, height) => {
      // An input that is taller than the viewport keeps its top in view.
      const y = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
      if (y > scrollOffset.current) scrollView.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      innerViewRef={content as RefObject<View>}
      onLayout={event => {
        props.onLayout?.(event);
        revealFocusedInput(event);
      }}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    />
  );
}
