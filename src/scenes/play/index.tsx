import {Banner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {TabHeader} from 'components/Header';
import {Screen} from 'components/Screen';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {CodeForm} from './CodeForm';
import {usePlayViewModel} from './usePlayViewModel';
import {Viewfinder} from './Viewfinder';

export function PlayScene() {
  const {t} = useTranslation();
  const viewModel = usePlayViewModel();
  const {mode} = viewModel;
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
      <Button
        variant="secondary"
        icon="keypad"
        label={t('games.play.typeCode')}
        onPress={() => viewModel.setIsCodeSheetVisible(true)}
      />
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
          <Text color="textMuted" align="center">
            {t('games.play.withoutSticker')}
          </Text>
        </>
      )}
      <Sheet
        isVisible={viewModel.isCodeSheetVisible}
        title={t('games.play.typeCode')}
        onClose={() => viewModel.setIsCodeSheetVisible(false)}>
        <CodeForm autoFocus onSubmit={viewModel.openCode} />
        <Text variant="caption" color="textMuted" align="center">
          {t('games.play.withoutSticker')}
        </Text>
      </Sheet>
    </Screen>
  );
}
