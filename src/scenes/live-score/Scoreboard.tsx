import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Button} from 'components/Button';
import {EndTable} from 'components/EndTable';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {type CommandQueue, listQueuedEnds} from 'data/realtime/liveGame/commandQueue';
import {type Game, TEAMS} from 'data/realtime/liveGame/score';
import {useGameFormatters} from 'hooks/useGameFormatters';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {Conflict} from './Conflict';
import {ScoreKeys} from './ScoreKeys';
import {ScoreSheets} from './ScoreSheets';
import {StatusBanner} from './StatusBanner';
import {useStyles} from './styles';
import {TeamPanel} from './TeamPanel';
import {useLiveScoreViewModel} from './useLiveScoreViewModel';

/** In a smaller window the numerals shrink and Undo moves to the header. */
const FULL_LAYOUT_SIZE = {width: 360, height: 780};
/** From these window heights, the compact layout has room for larger numerals. */
const MEDIUM_NUMERAL_HEIGHTS = {normalText: 720, largeText: 800};

const MemoizedButton = memo(Button);

interface ScoreboardProps {
  game: Game;
  queue: CommandQueue;
}

export const Scoreboard = memo(function ScoreboardView({game, queue}: ScoreboardProps) {
  const styles = useStyles();
  const {t, formatCourtLabel} = useTranslation();
  const {formatTeamMembers} = useGameFormatters();
  const viewModel = useLiveScoreViewModel(game, queue);
  const {score, lastEnd, winner, isScoreSpoken, canUndo, requestUndo} = viewModel;
  const queuedEnds = listQueuedEnds(queue);
  const isLargeText = useIsLargeText();
  const {width, height} = useWindowDimensions();
  const isCompact =
    width < FULL_LAYOUT_SIZE.width || height < FULL_LAYOUT_SIZE.height || isLargeText;
  const compactSize =
    height >= MEDIUM_NUMERAL_HEIGHTS[isLargeText ? 'largeText' : 'normalText'] ? 'medium' : 'small';
  const undoProps = {
    icon: 'arrow-undo',
    label: t('games.undo.last'),
    isDisabled: !canUndo,
    onPress: requestUndo,
  } as const;

  const actions = (
    <>
      {isCompact ? (
        <IconButton {...undoProps} />
      ) : (
        <IconButton
          icon={isScoreSpoken ? 'volume-high' : 'volume-mute-outline'}
          label={t(isScoreSpoken ? 'games.live.speechOff' : 'games.live.speechOn')}
          onPress={viewModel.toggleSpokenScore}
        />
      )}
      <IconButton
        icon="book-outline"
        label={t('common.tabs.Rules')}
        onPress={viewModel.openRules}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={viewModel.openMenu}
      />
    </>
  );

  const footer = (
    <>
      <ScoreKeys
        score={score}
        isDisabled={!viewModel.canScore}
        isLocked={viewModel.isKeyLocked}
        onPress={viewModel.pressKey}
      />
      {!isCompact && <MemoizedButton variant="secondary" {...undoProps} />}
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('games.live.title', {index: viewModel.endNumber})}
          detail={isCompact ? undefined : formatCourtLabel(game.courtLabel)}
          actions={actions}
        />
      }
      footer={footer}
      contentStyle={[styles.content, isCompact && styles.compactContent]}>
      {queue.hasConflict ? (
        <Conflict game={game} queuedEnds={queuedEnds} />
      ) : (
        <StatusBanner game={game} unsentEndCount={queuedEnds.length} viewModel={viewModel} />
      )}
      <View style={styles.teams}>
        {TEAMS.map(team => (
          <TeamPanel
            key={team}
            team={team}
            members={formatTeamMembers(game, team)}
            points={score[team]}
            hasJack={!winner && lastEnd?.team === team}
            size={isCompact ? compactSize : 'large'}
          />
        ))}
      </View>
      <EndTable ends={viewModel.ends} />
      {viewModel.sheet && <ScoreSheets viewModel={viewModel} />}
    </Screen>
  );
});
