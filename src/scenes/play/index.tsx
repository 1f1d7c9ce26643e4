import {View} from 'react-native';
import {Banner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {TabHeader} from 'components/Header';
import {LocationPickerSheet} from 'components/LocationPicker';
import {Screen} from 'components/Screen';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {CodeForm} from './CodeForm';
import {useStyles} from './styles';
import {usePlayViewModel} from './usePlayViewModel';
import {Viewfinder} from './Viewfinder';

export function PlayScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const viewModel = usePlayViewModel();
  const {mode, sheet, openSheet, closeSheet} = viewModel;
  const cameraActions = {
    denied: {label: t('games.play.allowCamera'), onPress: viewModel.requestPermission},
    blocked: {label: t('common.openSettings'), onPress: viewModel.openSettings},
    failed: {label: t('common.retry'), onPress: () => viewModel.setHasCameraFailed(false)},
  };

  const footer = (mode === 'introduction' || mode === 'camera') && (
    <>
      {mode === 'introduction' && (
        <Button icon="scan" label={t('games.play.scan')} onPress={viewModel.requestPermission} />
      )}
      <View style={[styles.alternatives, !isLargeText && styles.horizontal]}>
        <Button
          isCompact
          variant="secondary"
          label={t('games.play.typeCode')}
          style={!isLargeText && styles.equalWidth}
          onPress={() => openSheet('code')}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('games.play.chooseLocation')}
          style={!isLargeText && styles.equalWidth}
          onPress={() => openSheet('location')}
        />
      </View>
    </>
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Play')} />} footer={footer}>
      <OfflineBanner message={t('games.play.offline')} />
      {mode === 'introduction' && (
        <EmptyState
          icon="qr-code"
          title={t('games.play.introductionTitle')}
          message={t('games.play.introduction')}
        />
      )}
      {mode === 'camera' && (
        <Viewfinder
          isActive={viewModel.isCameraActive}
          isTorchOn={viewModel.isTorchOn}
          onToggleTorch={viewModel.toggleTorch}
          onCodeScanned={viewModel.handleScannedValue}
          onError={() => viewModel.setHasCameraFailed(true)}
        />
      )}
      {(mode === 'denied' || mode === 'blocked' || mode === 'failed') && (
        <>
          <Banner
            icon="videocam-off"
            message={t(mode === 'failed' ? 'games.play.cameraFailed' : 'games.play.cameraDenied')}
            action={cameraActions[mode]}
          />
          <Card>
            <Text role="heading" variant="heading">
              {t('games.play.typeCode')}
            </Text>
            <CodeForm onSubmit={viewModel.openCode} />
          </Card>
          <Button
            variant="secondary"
            icon="location"
            label={t('games.play.chooseLocation')}
            onPress={() => openSheet('location')}
          />
        </>
      )}
      <Sheet isVisible={sheet === 'code'} title={t('games.play.typeCode')} onClose={closeSheet}>
        <CodeForm autoFocus onSubmit={viewModel.openCode} />
      </Sheet>
      <LocationPickerSheet
        isVisible={sheet === 'location'}
        title={t('games.play.locationTitle')}
        onSelect={({id}) => viewModel.openLocation(id)}
        onClose={closeSheet}
      />
    </Screen>
  );
}
