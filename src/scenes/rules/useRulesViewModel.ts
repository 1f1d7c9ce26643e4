import {useCallback, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Chapter} from 'data/rules/types';
import {useReadingPositions} from 'data/rules/useReadingPositions';
import {useRulebook, useRulesUpdate} from 'data/rules/useRules';
import {useStackNavigation} from 'navigation/hooks';
import {getSearchIndex} from './search/searchIndex';
import {type SearchResult, searchRules} from './search/searchRules';

export function useRulesViewModel() {
  const navigation = useStackNavigation();
  const rulebook = useRulebook();
  const {positions} = useReadingPositions();
  const [query, setQuery] = useState('');
  const [hasStartedSearch, setHasStartedSearch] = useState(false);
  useRulesUpdate();

  const results = useMemo(
    () => (query.trim() ? searchRules(rulebook, query) : undefined),
    [rulebook, query],
  );
  const lastChapter = rulebook.chapters.find(({id}) => id === positions[0]?.chapterId);
  const lastSection = lastChapter?.sections.find(({id}) => id === positions[0]?.sectionId);

  const openResult = useCallback(
    ({chapter, section}: SearchResult) => {
      Keyboard.dismiss();
      navigation.navigate('RulesChapter', {
        chapterId: chapter.id,
        sectionId: section.id,
        isSearchResult: true,
      });
    },
    [navigation],
  );

  return {
    rulebook,
    query,
    setQuery,
    /** Undefined without a query. */
    results,
    hasStartedSearch,
    lastRead: lastChapter && lastSection && {chapter: lastChapter, section: lastSection},
    startSearch() {
      setHasStartedSearch(true);
      // Builds the index while the keyboard opens, so that the first keystroke does not.
      getSearchIndex(rulebook);
    },
    openChapter({id}: Chapter) {
      Keyboard.dismiss();
      setHasStartedSearch(false);
      const sectionId = positions.find(position => position.chapterId === id)?.sectionId;
      navigation.navigate('RulesChapter', {chapterId: id, sectionId});
    },
    openResult,
  };
}
