import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {RulesExerciseLink} from 'components/RulesExerciseLink';
import {RulesFigure} from 'components/RulesFigure';
import {Ruling} from 'components/Ruling';
import {Text} from 'components/Text';
import type {Block} from 'data/rules/types';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

const DRILL_PARTS = [
  {name: 'setup', icon: 'flag', color: 'secondaryText'},
  {name: 'goal', icon: 'locate', color: 'successText'},
  {name: 'mistake', icon: 'warning', color: 'highlightText'},
] as const;

type BlockOf<Type> = Extract<Block, {type: Type}>;

function Figure({name, description, caption, legend}: BlockOf<'figure'>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.figure}>
      <RulesFigure name={name} description={description} />
      <View style={styles.caption}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {/* The labels inside a diagram do not grow with the text size. */}
        {isLargeText && legend.length === 0 && (
          <Text aria-hidden variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {legend.map((item, index) => (
          <View key={item} style={styles.legendRow}>
            <View style={styles.legendNumber}>
              <Text variant="micro" color="surface">
                {index + 1}
              </Text>
            </View>
            <Text variant="label" style={styles.rowText}>
              {item}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function ItemList({items, isNumbered}: {items: string[]; isNumbered: boolean}) {
  const styles = useStyles();
  return items.map((item, index) => (
    <View key={item} style={styles.row}>
      {isNumbered ? (
        <View style={styles.stepNumber}>
          <Text variant="label" color="primaryText">
            {index + 1}
          </Text>
        </View>
      ) : (
        <Text aria-hidden variant="reading" color="primaryText" style={styles.bullet}>
          •
        </Text>
      )}
      <Text variant="reading" style={styles.rowText}>
        {item}
      </Text>
    </View>
  ));
}

function Facts({items}: BlockOf<'facts'>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.facts}>
      {items.map(({value, label}, index) => (
        <View
          key={label}
          accessible
          style={[styles.fact, !isLargeText && styles.factRow, index > 0 && styles.factDivider]}>
          <Text variant="heading" color="primaryText" style={styles.factValue}>
            {value}
          </Text>
          <Text style={!isLargeText && styles.rowText}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

function Drill(drill: BlockOf<'drill'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  return DRILL_PARTS.map(({name, icon, color}) => (
    <View key={name} accessible>
      <View style={styles.legendRow}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" color={color} style={styles.rowText}>
          {t(`rules.drill.${name}`)}
        </Text>
      </View>
      <Text variant="reading">{drill[name]}</Text>
    </View>
  ));
}

export function ContentBlock({block}: {block: Block}) {
  const {t} = useTranslation();
  switch (block.type) {
    case 'paragraph':
      return <Text variant="reading">{block.text}</Text>;
    case 'ruling':
      return <Ruling>{block.text}</Ruling>;
    case 'tip':
      return <Banner icon="bulb" message={block.text} />;
    case 'appNote':
      return (
        <Banner
          tone="secondary"
          icon="phone-portrait"
          message={t('rules.appNote', {text: block.text})}
        />
      );
    case 'steps':
    case 'list':
      return <ItemList items={block.items} isNumbered={block.type === 'steps'} />;
    case 'facts':
      return <Facts {...block} />;
    case 'figure':
      return <Figure {...block} />;
    case 'drill':
      return <Drill {...block} />;
    case 'exercise':
      return <RulesExerciseLink />;
  }
}
