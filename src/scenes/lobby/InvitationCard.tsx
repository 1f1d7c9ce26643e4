import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {Game} from 'data/realtime/liveGame/score';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';
import {useStyles} from './styles';

export function InvitationCard({game}: {game: Game}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t, formatCourtLabel} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={isLargeText ? styles.stackedInvitation : styles.invitation}>
      <View accessible role="img" aria-label={t('games.lobby.qrCode')} style={styles.qrCode}>
        <QRCode
          value={`carreau://courts/${game.courtId}`}
          size={96}
          ecl="L"
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View style={styles.shrinking}>
        <Text role="heading" variant="heading">
          {formatCourtLabel(game.courtLabel)}
        </Text>
        <Text variant="caption" color="textMuted">
          {game.locationName}
        </Text>
        <Text variant="caption" style={styles.invitationHint}>
          {t('games.lobby.invitation')}
        </Text>
      </View>
    </Card>
  );
}
