import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {StickerIllustration} from 'components/StickerIllustration';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

interface LinkedStepProps {
  court: NonNullable<Schemas['Sticker']['court']>;
  onStartGame(): void;
  onClose(): void;
}

export function LinkedStep({court, onStartGame, onClose}: LinkedStepProps) {
  const styles = useStyles();
  const {t, formatCourtLabel} = useTranslation();
  useAnnouncement(t('stickers.link.linkedTitle'));
  return (
    <Screen
      hasGlow
      header={<Header />}
      contentStyle={styles.result}
      footer={
        <>
          <Button icon="play" label={t('stickers.link.startGame')} onPress={onStartGame} />
          <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        </>
      }>
      <StickerIllustration height={170} />
      <Text role="heading" variant="title" align="center">
        {t('stickers.link.linkedTitle')}
      </Text>
      <View style={styles.resultBadge}>
        <Badge
          tone="success"
          icon="checkmark-circle"
          label={`${court.locationName} · ${formatCourtLabel(court.label)}`}
        />
      </View>
      <Text color="textMuted" align="center">
        {t('stickers.link.linked')}
      </Text>
    </Screen>
  );
}
