import {View} from 'react-native';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {EndTable} from 'components/EndTable';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {BoulesIllustration} from 'components/Illustration';
import {ListRow} from 'components/ListRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {useGame} from 'data/queries/games';
import type {Game} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import {useRouteParams} from 'navigation/hooks';
import {RatingRow} from './RatingRow';
import {useStyles} from './styles';
import {useGameSummaryViewModel} from './useGameSummaryViewModel';

function Summary({game}: {game: Game}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useGameSummaryViewModel(game);
  const {score, isFinished, hasWon} = viewModel;
  const shareButton = isFinished && (
    <IconButton icon="share-outline" label={t('common.share')} onPress={viewModel.shareResult} />
  );
  return (
    <Screen
      hasGlow={isFinished}
      header={<Header actions={shareButton} />}
      contentStyle={styles.content}
      footer={
        <Button
          icon="refresh"
          label={t('games.summary.rematch')}
          onPress={viewModel.startRematch}
        />
      }>
      <View style={styles.result}>
        {hasWon ? (
          <Icon name="trophy" size={44} color="highlightText" />
        ) : (
          <BoulesIllustration height={44} />
        )}
        <Text role="heading" variant="title" align="center">
          {viewModel.title}
        </Text>
        <View accessible role="group" aria-label={t('games.score', score)} style={styles.score}>
          <Text variant="score" color="primaryText" style={styles.numeral}>
            {score.A}
          </Text>
          <View style={styles.dash} />
          <Text variant="score" color="secondaryText" style={styles.numeral}>
            {score.B}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {viewModel.details}
        </Text>
      </View>
      {game.ends.length > 0 && <EndTable ends={game.ends} />}
      <SectionHeader title={t('games.summary.rating')} />
      {game.status === 'abandoned' && <Text color="textMuted">{t('games.summary.unrated')}</Text>}
      <ListCard>
        {viewModel.players.map(player => (
          <RatingRow key={player.id} player={player} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="location"
          title={game.locationName}
          subtitle={viewModel.occasion}
          onPress={viewModel.openLocation}
        />
      </ListCard>
    </Screen>
  );
}

export function GameSummaryScene() {
  const {t} = useTranslation();
  const query = useGame(useRouteParams<'GameSummary'>().gameId);
  if (query.data) {
    return <Summary game={query.data} />;
  }
  return (
    <Screen header={<Header title={t('games.summary.title')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
