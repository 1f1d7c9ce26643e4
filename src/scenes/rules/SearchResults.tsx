import {memo, type ReactNode, useDeferredValue} from 'react';
import {Text as NativeText, View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {Ruling, useArticlesLabel} from 'components/Ruling';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import type {SearchResult} from './search/searchRules';
import type {TextSegment} from './search/snippet';
import {useStyles} from './styles';

/** The results that fit above the keyboard. The others render after them. */
const IMMEDIATE_RESULT_COUNT = 3;

function HighlightedText({segments}: {segments: TextSegment[]}) {
  const styles = useStyles();
  return segments.map(({text, isMatch}, index) =>
    isMatch ? (
      <NativeText key={index} style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

interface ResultCardProps {
  result: SearchResult;
  onOpen(result: SearchResult): void;
}

const ResultCard = memo(function ResultCardView({result, onOpen}: ResultCardProps) {
  const styles = useStyles();
  const articlesLabel = useArticlesLabel(result.section.articles);
  const snippet = <HighlightedText segments={result.snippet} />;
  return (
    <Touchable onPress={() => onOpen(result)} style={styles.result}>
      <Text variant="bodyStrong">
        <HighlightedText segments={result.title} />
      </Text>
      {result.isRuling ? <Ruling>{snippet}</Ruling> : <Text>{snippet}</Text>}
      <Text variant="caption" color="textMuted">
        {[result.chapter.title, articlesLabel].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
});

interface SearchResultsProps extends Pick<ResultCardProps, 'onOpen'> {
  results: SearchResult[];
  /** Shown when there are no results. */
  suggestions: ReactNode;
}

export function SearchResults({results, suggestions, onOpen}: SearchResultsProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const deferredResults = useDeferredValue(results, []);
  useAnnouncement(t('rules.search.resultCount', {count: results.length}));

  if (results.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyState
          isCompact
          title={t('rules.search.emptyTitle')}
          message={t('rules.search.emptyMessage')}
        />
        {suggestions}
      </View>
    );
  }
  const shownResults = [
    ...results.slice(0, IMMEDIATE_RESULT_COUNT),
    ...deferredResults.slice(IMMEDIATE_RESULT_COUNT),
  ];
  // Keyed by rank, so that a keystroke updates the cards instead of replacing them.
  return shownResults.map((result, rank) => (
    <ResultCard key={rank} result={result} onOpen={onOpen} />
  ));
}
