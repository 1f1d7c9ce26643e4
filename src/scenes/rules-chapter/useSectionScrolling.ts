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
  const scrollToSection = useCallback((sectionId: string) => {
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
        scrollToSection(sectionId);
      }
    },
    [scrollToSection],
  );

  function handleScroll({nativeEvent: {contentOffset}}: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsTitleInView(contentOffset.y < TITLE_HEIGHT);
    const [sectionId] =
      [...sectionOffsets.current]
        .filter(([, offset]) => offset <= contentOffset.y + READING_LINE)
        .sort(([, left], [, right]) => right - left)[0] ?? [];
    if (sectionId !== currentSectionId.current) {
      currentSectionId.current = sectionId;
      onSectionChange(sectionId);
    }
  }

  return {
    scrollProps: {ref: scrollViewRef, onScroll: handleScroll, scrollEventThrottle: 100},
    /** False until the initial section has been scrolled to. */
    isPositioned,
    isTitleInView,
    recordSectionOffset,
    scrollToSection,
  };
}
