import {
  createContext,
  type Ref,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';
import {spacing} from 'theme';

const FIELD_MARGIN = spacing.md;

/** Scrolls `field` into view, now and after each resize, until the returned function is called. */
type TrackField = (field: View) => () => void;

const TrackFieldContext = createContext<TrackField | undefined>(undefined);

/** Returns a ref for a field's container, which stays in view, with its `error`, while `isFocused`. */
export function useScrollIntoView(isFocused: boolean, error?: string): RefObject<View | null> {
  const container = useRef<View>(null);
  const trackField = useContext(TrackFieldContext);
  useEffect(
    () => (isFocused && container.current ? trackField?.(container.current) : undefined),
    [error, isFocused, trackField],
  );
  return container;
}

/** React Native's TypeScript declarations lack this method. */
type ScrollViewInstance = ScrollView & {getInnerViewRef(): View | null};

export type FormScrollViewProps = ScrollViewProps & {ref?: Ref<ScrollView>};

/** Keeps the focused field in view when the keyboard shrinks the scroll view, which iOS does not do. */
export function FormScrollView({ref, onLayout, onScroll, ...props}: FormScrollViewProps) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const trackedField = useRef<View>(undefined);
  const viewport = useRef({offset: 0, height: 0});
  useImperativeHandle(ref, () => scrollView.current as ScrollView, []);

  const scrollToField = useCallback(() => {
    const content = scrollView.current?.getInnerViewRef();
    if (!content || viewport.current.height === 0) {
      return;
    }
    trackedField.current?.measureLayout(content, (_left, top, _width, fieldHeight) => {
      const {offset, height} = viewport.current;
      const minOffset = top + fieldHeight + FIELD_MARGIN - height;
      const maxOffset = Math.max(0, top - FIELD_MARGIN);
      const y = Math.min(maxOffset, Math.max(minOffset, offset));
      if (y !== offset) {
        scrollView.current?.scrollTo({y});
      }
    });
  }, []);

  const trackField = useCallback<TrackField>(
    field => {
      trackedField.current = field;
      scrollToField();
      return () => {
        if (trackedField.current === field) {
          trackedField.current = undefined;
        }
      };
    },
    [scrollToField],
  );

  return (
    <TrackFieldContext value={trackField}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={event => {
          viewport.current.height = event.nativeEvent.layout.height;
          scrollToField();
          onLayout?.(event);
        }}
        onScroll={event => {
          viewport.current.offset = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        {...props}
      />
    </TrackFieldContext>
  );
}
