import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Boule, Jack} from 'components/Boule';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {useStyles} from './styles';

interface CourtTileProps {
  label: string;
  lobby: Schemas['OpenLobby'] | undefined;
  isDisabled: boolean;
  onPress(): void;
}

/** A court seen from above. With an open lobby, it has boules and names the players. */
export function CourtTile({label, lobby, isDisabled, onPress}: CourtTileProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t, formatCourtLabel, formatList} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile, lobby && styles.lobbyTile]}>
      <View aria-hidden style={[styles.lane, lobby && styles.lobbyLane]}>
        <Svg width={32} height={40}>
          <Circle cx={20} cy={20} r={9} fill="none" stroke={colors.textMuted} strokeWidth={1.5} />
        </Svg>
        <Svg width={60} height={40}>
          {lobby && <Boule x={14} y={25} radius={8} />}
          {lobby && <Boule x={46} y={15} radius={8} />}
          <Jack x={32} y={22} radius={4} />
        </Svg>
      </View>
      <View>
        <Text variant="heading" color={isDisabled ? 'textMuted' : 'text'}>
          {formatCourtLabel(label)}
        </Text>
        {lobby && (
          <Text variant="label" color="successText">
            {t('games.openLobbies.join', {names: formatList(lobby.playerNames)})}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
