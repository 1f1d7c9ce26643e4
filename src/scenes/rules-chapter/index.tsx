import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import type {Chapter} from 'data/rules/types';
import {useRulebook} from 'data/rules/useRules';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {ChapterSection} from './ChapterSection';
import {useStyles} from './styles';
import {useRulesChapterViewModel} from './useRulesChapterViewModel';

function ChapterView({chapter}: {chapter: Chapter}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const viewModel = useRulesChapterViewModel(chapter);
  const {numbering, nextChapter, setIsSectionListVisible} = viewModel;
  return (
    <Screen
      scrollProps={viewModel.scrollProps}
      contentStyle={!viewModel.isPositioned && styles.hidden}
      header={
        <Header
          title={viewModel.isTitleInView || isLargeText ? undefined : chapter.title}
          actions={
            <>
              {numbering && (
                <Text variant="label" color="textMuted">
                  {t('rules.numberOfTotal', numbering)}
                </Text>
              )}
              <IconButton
                icon="list"
                label={t('rules.sections')}
                onPress={() => setIsSectionListVisible(true)}
              />
            </>
          }
        />
      }>
      <Text role="heading" variant="title">
        {chapter.title}
      </Text>
      <Text variant="reading">{chapter.introduction}</Text>
      {viewModel.renderedSections.map(section => (
        <ChapterSection
          key={section.id}
          section={section}
          layout={chapter.layout}
          isMarked={section.id === viewModel.markedSectionId}
          onOffsetChange={viewModel.recordSectionOffset}
        />
      ))}
      {viewModel.isComplete && (
        <>
          <Button
            variant="secondary"
            label={
              nextChapter ? t('rules.next', {title: nextChapter.title}) : t('rules.allChapters')
            }
            icon={nextChapter && 'arrow-forward'}
            iconPosition="end"
            onPress={viewModel.finishChapter}
            style={styles.nextButton}
          />
          <Text variant="caption" color="textMuted" align="center">
            {viewModel.edition}
          </Text>
        </>
      )}
      <Sheet
        isVisible={viewModel.isSectionListVisible}
        title={t('rules.sections')}
        onClose={() => setIsSectionListVisible(false)}>
        <ListCard>
          {chapter.sections.map(({id, title}) => (
            <ListRow key={id} title={title} onPress={() => viewModel.selectSection(id)} />
          ))}
        </ListCard>
      </Sheet>
    </Screen>
  );
}

export function RulesChapterScene() {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const {chapterId} = useRouteParams<'RulesChapter'>();
  const chapter = useRulebook().chapters.find(({id}) => id === chapterId);
  if (chapter) {
    return <ChapterView chapter={chapter} />;
  }
  // A revision that arrived while the chapter was open has removed it.
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="book"
        title={t('rules.updated.title')}
        message={t('rules.updated.message')}
        action={{label: t('rules.allChapters'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
