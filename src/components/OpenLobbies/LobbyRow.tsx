import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';

export function LobbyRow({lobby, onPress}: {lobby: Schemas['OpenLobby']; onPress(): void}) {
  const {colors} = useTheme();
  const {t, formatCourtLabel, formatList} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={!isLargeText && <Avatar name={lobby.playerNames[0] ?? null} size={42} />}
      title={formatCourtLabel(lobby.courtLabel)}
      subtitle={t('games.openLobbies.join', {names: formatList(lobby.playerNames)})}
      style={{backgroundColor: colors.successContainer}}
      onPress={onPress}
    />
  );
}
