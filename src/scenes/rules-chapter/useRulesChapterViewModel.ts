import {useDeferredValue, useState} from 'react';
import type {Chapter} from 'data/rules/types';
import {useReadingPositions} from 'data/rules/useReadingPositions';
import {useRulebook} from 'data/rules/useRules';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useSectionScrolling} from './useSectionScrolling';

/** The sections in the first frame, about a screenful. The others render after it. */
const IMMEDIATE_SECTION_COUNTS = {article: 1, cards: 3};

export function useRulesChapterViewModel(chapter: Chapter) {
  const navigation = useStackNavigation();
  const {sectionId, isSearchResult} = useRouteParams<'RulesChapter'>();
  const {chapters, edition} = useRulebook();
  const {savePosition} = useReadingPositions();
  const initialSectionId = chapter.sections.find(section => section.id === sectionId)?.id;
  const [markedSectionId, setMarkedSectionId] = useState(isSearchResult ? sectionId : undefined);
  const [isSectionListVisible, setIsSectionListVisible] = useState(false);
  const isComplete = useDeferredValue(true, initialSectionId !== undefined);
  const scrolling = useSectionScrolling({
    initialSectionId,
    onSectionChange(currentSectionId) {
      // Looking up a ruling must not replace the reading position.
      if (!isSearchResult) {
        savePosition(chapter.id, currentSectionId);
      }
    },
  });
  const chapterIndex = chapters.indexOf(chapter);
  const nextChapter = chapters[chapterIndex + 1];

  return {
    ...scrolling,
    edition,
    /** The featured first chapter has no number. */
    numbering: chapterIndex > 0 ? {number: chapterIndex, total: chapters.length - 1} : undefined,
    nextChapter,
    isComplete,
    renderedSections: isComplete
      ? chapter.sections
      : chapter.sections.slice(0, IMMEDIATE_SECTION_COUNTS[chapter.layout]),
    markedSectionId,
    isSectionListVisible,
    setIsSectionListVisible,
    selectSection(selectedSectionId: string) {
      setIsSectionListVisible(false);
      setMarkedSectionId(selectedSectionId);
      scrolling.scrollToSection(selectedSectionId);
    },
    finishChapter() {
      savePosition(chapter.id, undefined);
      if (nextChapter) {
        navigation.replace('RulesChapter', {chapterId: nextChapter.id});
      } else {
        navigation.goBack();
      }
    },
  };
}
