import {useCallback, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent, ScrollView} from 'react-native';
import {spacing} from 'theme';

/** A section is the current one once its top is within this distance of the viewport's top. */
const READING_LINE = 80;
const TITLE_HEIGHT = 44;

interface SectionScrollingOptions {
  initialSectionId: string | undefined;
  /** `sectionId` is undefined while the chapter's introduction is in view. */
  onSectionChange(sectionId: string | undefined): void;
}

export function useSectionScrolling({initialSectionId, onSectionChange}: SectionScrollingOptions) {
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef(new Map<string, number>());
  const currentSectionId = useRef(initialSectionId);
  const pendingSectionId = useRef(initialSectionId);
  const [isPositioned, setIsPositioned] = useState(initialSectionId === undefined);
  const [isTitleInView, setIsTitleInView] = useState(true);

  /** A section that has no layout yet is scrolled to as soon as it has one. */
  const scrollWhenMeasured = useCallback((sectionId: string) => {
    const offset = sectionOffsets.current.get(sectionId);
    pendingSectionId.current = offset === undefined ? sectionId : undefined;
    if (offset !== undefined) {
      scrollViewRef.current?.scrollTo({y: offset - spacing.sm, animated: false});
      setIsPositioned(true);
    }
  }, []);

  const recordSectionOffset = useCallback(
    (sectionId: string, offset: number) => {
      sectionOffsets.current.set(sectionId, offset);
      if (sectionId === pendingSectionId.current) {
        scrollWhenMeasured(sectionId);
      }
    },
    [scrollWhenMeasured],
  );

  function setCurrentSection(sectionId: string | undefined) {
    if (sectionId !== currentSectionId.current) {
      currentSectionId.current = sectionId;
      onSectionChange(sectionId);
    }
  }

  function handleScroll({nativeEvent: {contentOffset}}: NativeSyntheticEvent<NativeScrollEvent>) {
    // A throttled event can arrive after the chapter has closed, with offset 0.
    if (!scrollViewRef.current) {
      return;
    }
    setIsTitleInView(contentOffset.y < TITLE_HEIGHT);
    const [sectionId] =
      [...sectionOffsets.current]
        .filter(([, offset]) => offset <= contentOffset.y + READING_LINE)
        .sort(([, left], [, right]) => right - left)[0] ?? [];
    setCurrentSection(sectionId);
  }

  return {
    scrollProps: {ref: scrollViewRef, onScroll: handleScroll, scrollEventThrottle: 100},
    /** False until the initial section has been scrolled to. */
    isPositioned,
    isTitleInView,
    recordSectionOffset,
    scrollToSection(sectionId: string) {
      // Scroll events are throttled, so the reader may leave before one reports this section.
      setCurrentSection(sectionId);
      scrollWhenMeasured(sectionId);
    },
  };
}
