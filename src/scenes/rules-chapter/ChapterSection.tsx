import {memo} from 'react';
import {View} from 'react-native';
import {useArticlesLabel} from 'components/Ruling';
import {Text} from 'components/Text';
import type {Chapter, Section} from 'data/rules/types';
import {ContentBlock} from './ContentBlock';
import {useStyles} from './styles';

interface ChapterSectionProps {
  section: Section;
  layout: Chapter['layout'];
  /** True for the section that a search result or the section list led to. */
  isMarked: boolean;
  onOffsetChange(sectionId: string, offset: number): void;
}

export const ChapterSection = memo(function ChapterSectionView({
  section,
  layout,
  isMarked,
  onOffsetChange,
}: ChapterSectionProps) {
  const styles = useStyles();
  const articlesLabel = useArticlesLabel(section.articles);
  return (
    <View
      onLayout={event => onOffsetChange(section.id, event.nativeEvent.layout.y)}
      style={[styles[layout], isMarked && styles.marked]}>
      <Text role="heading" variant="heading" color={isMarked ? 'highlightText' : 'text'}>
        {section.title}
      </Text>
      {section.blocks.map((block, index) => (
        <ContentBlock key={index} block={block} />
      ))}
      {articlesLabel && (
        <Text variant="label" color="textMuted">
          {articlesLabel}
        </Text>
      )}
    </View>
  );
});
