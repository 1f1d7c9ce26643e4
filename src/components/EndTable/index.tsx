import {memo, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {type EndResult, TEAMS} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {teamColors} from 'theme/teams';
import {useStyles} from './styles';

const MIN_COLUMN_COUNT = 8;
const EMPTY_COLUMN_INDEXES = Array.from({length: MIN_COLUMN_COUNT}, (_, offset) => offset + 1);

type TableEnd = EndResult & {index: number; isPending?: boolean};

function PointsCell({team, points, isPending}: Omit<TableEnd, 'index'>) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fill, text} = teamColors[team];
  const appearance = isPending
    ? [styles.pending, {borderColor: colors[text]}]
    : {backgroundColor: colors[fill]};
  return (
    <View style={[styles.cell, appearance]}>
      <Text variant="bodyStrong" color={isPending ? text : 'onFill'} maxFontSizeMultiplier={1.25}>
        {points}
      </Text>
    </View>
  );
}

// Memoized, so that a score tap renders one column.
const EndColumn = memo(function EndColumnView({index, team, points, isPending}: TableEnd) {
  const styles = useStyles();
  const {t} = useTranslation();
  const label = t(isPending ? 'games.ends.pending' : 'games.ends.stored', {index, team, points});
  return (
    <View accessible role="listitem" aria-label={label} style={styles.column}>
      <Text variant="micro" color="textMuted">
        {index}
      </Text>
      {TEAMS.map(rowTeam =>
        rowTeam === team ? (
          <PointsCell key={rowTeam} team={team} points={points} isPending={isPending} />
        ) : (
          <View key={rowTeam} style={styles.cell}>
            <View style={styles.dot} />
          </View>
        ),
      )}
    </View>
  );
});

const EmptyColumn = memo(function EmptyColumnView({index}: {index: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.column}>
      <Text variant="micro" color="textMuted">
        {index}
      </Text>
    </View>
  );
});

const TeamColumn = memo(function TeamColumnView() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.teams}>
      {TEAMS.map(team => (
        <View key={team} style={styles.team}>
          <Text variant="bodyStrong" color={teamColors[team].text} maxFontSizeMultiplier={1.25}>
            {team}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** Each end's points in its team's row. A long game scrolls to its latest end. */
export function EndTable({ends}: {ends: TableEnd[]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Card style={styles.table}>
      <TeamColumn />
      <ScrollView
        ref={scrollRef}
        horizontal
        contentContainerStyle={styles.fill}
        onContentSizeChange={() =>
          ends.length > MIN_COLUMN_COUNT && scrollRef.current?.scrollToEnd({animated: false})
        }>
        <View role="list" aria-label={t('games.ends.title')} style={[styles.fill, styles.columns]}>
          {ends.map(({index, team, points, isPending}) => (
            <EndColumn
              key={index}
              index={index}
              team={team}
              points={points}
              isPending={isPending}
            />
          ))}
          {EMPTY_COLUMN_INDEXES.slice(ends.length).map(index => (
            <EmptyColumn key={index} index={index} />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
