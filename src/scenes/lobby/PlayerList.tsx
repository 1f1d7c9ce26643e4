import {useState} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ListCard} from 'components/Card';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {MenuSheet} from 'components/MenuSheet';
import {Text} from 'components/Text';
import {type Game, type Team, TEAMS} from 'data/realtime/liveGame/score';
import {useGameFormatters} from 'hooks/useGameFormatters';
import {useIsNarrowWindow} from 'hooks/useIsNarrowWindow';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {teamColors} from 'theme/teams';
import {useStyles} from './styles';
import {type LobbyPlayer, movePlayer, TEAM_SIZES, type Teams} from './teams';

interface PlayerListProps {
  game: Game;
  isEditable: boolean;
  onChangeTeams(teams: Teams): void;
  onRemove(player: LobbyPlayer): void;
}

function TeamPill({team, isEditable}: {team: Team | null; isEditable: boolean}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const color = team ? 'onFill' : 'text';
  return (
    <View style={[styles.pill, team && {backgroundColor: colors[teamColors[team].fill]}]}>
      <Text variant="label" color={color}>
        {team ? t('games.team', {team}) : t('games.lobby.noTeam')}
      </Text>
      {isEditable && <Icon name="chevron-down" size={14} color={color} />}
    </View>
  );
}

export function PlayerList({game, isEditable, onChangeTeams, onRemove}: PlayerListProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatPlayerName} = useGameFormatters();
  const isNarrow = useIsNarrowWindow();
  const [selectedPlayerId, setSelectedPlayerId] = useState<string>();
  const selectedPlayer = game.players.find(player => player.id === selectedPlayerId);
  const missingCount = TEAM_SIZES[game.format] * 2 - game.players.length;

  const listMenuItems = (player: LobbyPlayer) => [
    ...[...TEAMS, null]
      .filter(team => team !== player.team)
      .map(
        team =>
          ({
            label: team ? t('games.lobby.moveTo', {team}) : t('games.lobby.sitOut'),
            icon: team ? 'swap-horizontal' : 'pause',
            onPress: () => onChangeTeams(movePlayer(game.players, player.id, team)),
          }) as const,
      ),
    player.userId !== game.createdBy &&
      ({
        label: t('games.lobby.remove'),
        icon: 'person-remove',
        isDestructive: true,
        onPress: () => onRemove(player),
      } as const),
  ];

  return (
    <>
      <ListCard>
        {game.players.map(player => (
          <ListRow
            key={player.id}
            leading={!isNarrow && <Avatar name={player.displayName} />}
            title={formatPlayerName(player)}
            subtitle={t('games.lobby.rating', {rating: player.ratingBefore})}
            trailing={<TeamPill team={player.team} isEditable={isEditable} />}
            accessory={null}
            onPress={isEditable ? () => setSelectedPlayerId(player.id) : undefined}
          />
        ))}
        {missingCount > 0 && (
          <View style={styles.vacancy}>
            {!isNarrow && <View style={styles.vacantAvatar} />}
            <Text color="textMuted" style={styles.shrinking}>
              {t('games.lobby.waitingForPlayers', {count: missingCount})}
            </Text>
          </View>
        )}
      </ListCard>
      {selectedPlayer && (
        <MenuSheet
          isVisible
          title={formatPlayerName(selectedPlayer)}
          items={listMenuItems(selectedPlayer)}
          onClose={() => setSelectedPlayerId(undefined)}
        />
      )}
    </>
  );
}
