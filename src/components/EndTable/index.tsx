import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {type EndResult, type Team, TEAMS} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {teamColors} from 'theme/teams';
import {useStyles} from './styles';

const MIN_COLUMN_COUNT = 8;

type TableEnd = EndResult & {index: number; isPending?: boolean};

function Cell({team, end}: {team: Team; end: TableEnd | undefined}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {fill, text} = teamColors[team];
  if (end?.team !== team) {
    return <View style={styles.cell}>{end && <View style={styles.dot} />}</View>;
  }
  const appearance = end.isPending
    ? [styles.pending, {borderColor: colors[text]}]
    : {backgroundColor: colors[fill]};
  return (
    <View style={[styles.cell, appearance]}>
      <Text
        variant="bodyStrong"
        color={end.isPending ? text : 'onFill'}
        maxFontSizeMultiplier={1.25}>
        {end.points}
      </Text>
    </View>
  );
}

function Column({index, end}: {index: number; end: TableEnd | undefined}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const label =
    end &&
    t(end.isPending ? 'games.ends.pending' : 'games.ends.stored', {
      index,
      team: end.team,
      points: end.points,
    });
  return (
    <View
      accessible={end !== undefined}
      aria-hidden={!end}
      role="listitem"
      aria-label={label}
      style={styles.column}>
      <Text variant="micro" color="textMuted">
        {index}
      </Text>
      {TEAMS.map(team => (
        <Cell key={team} team={team} end={end} />
      ))}
    </View>
  );
}

/** Each end's points in its team's row. A long game scrolls to its latest end. */
export function EndTable({ends}: {ends: TableEnd[]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const columnCount = Math.max(MIN_COLUMN_COUNT, ends.length);
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.teams}>
        {TEAMS.map(team => (
          <View key={team} style={styles.team}>
            <Text variant="bodyStrong" color={teamColors[team].text} maxFontSizeMultiplier={1.25}>
              {team}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        contentContainerStyle={styles.fill}
        onContentSizeChange={() =>
          ends.length > MIN_COLUMN_COUNT && scrollRef.current?.scrollToEnd({animated: false})
        }>
        <View role="list" aria-label={t('games.ends.title')} style={[styles.fill, styles.columns]}>
          {Array.from({length: columnCount}, (_, offset) => (
            <Column key={offset} index={ends[offset]?.index ?? offset + 1} end={ends[offset]} />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
