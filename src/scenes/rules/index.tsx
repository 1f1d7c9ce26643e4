import {type ReactNode, useRef} from 'react';
import {type ScrollView, View} from 'react-native';
import {ListCard} from 'components/Card';
import {Header, TabHeader} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {RulesExerciseLink} from 'components/RulesExerciseLink';
import {Screen} from 'components/Screen';
import {SearchField} from 'components/SearchField';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {FeaturedChapter} from './FeaturedChapter';
import {SearchResults} from './SearchResults';
import {useStyles} from './styles';
import {Suggestions} from './Suggestions';
import {useRulesViewModel} from './useRulesViewModel';

function RulesView({header}: {header: ReactNode}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useRulesViewModel();
  const {rulebook, query, results, lastRead, openChapter} = viewModel;
  const [featuredChapter, ...chapters] = rulebook.chapters;
  const scrollViewRef = useRef<ScrollView>(null);

  function changeQuery(text: string) {
    viewModel.setQuery(text);
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }

  const suggestions = <Suggestions queries={rulebook.search.suggestions} onSelect={changeQuery} />;
  const contents = (
    <>
      {viewModel.hasStartedSearch && suggestions}
      {featuredChapter && (
        <FeaturedChapter chapter={featuredChapter} onPress={() => openChapter(featuredChapter)} />
      )}
      {lastRead && (
        <ListCard>
          <ListRow
            icon="bookmark"
            title={t('rules.continueReading')}
            subtitle={`${lastRead.chapter.title} · ${lastRead.section.title}`}
            onPress={() => openChapter(lastRead.chapter)}
          />
        </ListCard>
      )}
      <ListCard>
        {chapters.map(chapter => (
          <ListRow
            key={chapter.id}
            icon={chapter.icon}
            title={chapter.title}
            subtitle={chapter.summary}
            onPress={() => openChapter(chapter)}
          />
        ))}
      </ListCard>
      <RulesExerciseLink />
      <Text variant="caption" color="textMuted" align="center">
        {rulebook.edition}
      </Text>
    </>
  );

  return (
    <Screen
      scrollProps={{ref: scrollViewRef, keyboardDismissMode: 'on-drag'}}
      header={
        <>
          {header}
          <View style={styles.searchBar}>
            <SearchField
              placeholder={t('rules.search.placeholder')}
              value={query}
              onChangeText={changeQuery}
              onFocus={viewModel.startSearch}
            />
          </View>
        </>
      }>
      {results ? (
        <SearchResults results={results} suggestions={suggestions} onOpen={viewModel.openResult} />
      ) : (
        contents
      )}
    </Screen>
  );
}

export function RulesTabScene() {
  const {t} = useTranslation();
  return <RulesView header={<TabHeader title={t('common.tabs.Rules')} />} />;
}

export function RulesOverviewScene() {
  const {t} = useTranslation();
  return <RulesView header={<Header title={t('common.tabs.Rules')} />} />;
}
