import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {LocationPicker} from 'components/LocationPicker';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {CourtStep} from './CourtStep';
import {LinkedStep} from './LinkedStep';
import {useStyles} from './styles';
import {useLinkStickerViewModel} from './useLinkStickerViewModel';

export function LinkStickerScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useLinkStickerViewModel();
  const {location, linkedCourt} = viewModel;
  if (linkedCourt) {
    return (
      <LinkedStep
        court={linkedCourt}
        onStartGame={() => viewModel.startGame(linkedCourt.id)}
        onClose={viewModel.close}
      />
    );
  }
  if (viewModel.isAlreadyLinked) {
    return (
      <Screen header={<Header title={t('stickers.link.title')} />}>
        <EmptyState
          icon="link"
          title={t('stickers.link.takenTitle')}
          message={t('stickers.errors.sticker_already_linked')}
          action={{label: t('stickers.link.openCourt'), onPress: viewModel.openLinkedCourt}}
        />
      </Screen>
    );
  }
  if (location) {
    return <CourtStep location={location} viewModel={viewModel} />;
  }
  return (
    <Screen
      header={
        <Header title={t('stickers.link.title')} detail={t('location.form.step', {step: 1})} />
      }
      footer={
        <Button
          variant="text"
          label={t('stickers.link.register')}
          onPress={viewModel.registerLocation}
        />
      }>
      <View style={styles.question}>
        <Badge icon="qr-code" label={viewModel.printedCode} />
        <Text role="heading" variant="title">
          {t('stickers.link.chooseLocation')}
        </Text>
      </View>
      <LocationPicker onSelect={viewModel.selectLocation} />
    </Screen>
  );
}
