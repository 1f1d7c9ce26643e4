import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useHideToast, useToast} from 'components/Toast';
import {usePermission} from 'hooks/usePermission';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';
import {parseScannedCode} from './scannedCode';

/** A code that was in view this recently is still being held in front of the camera. */
const REPEAT_WINDOW_MS = 2000;

export function usePlayViewModel() {
  const navigation = useStackNavigation();
  const {haptics, linking, crashReporter} = useServices();
  const {t} = useTranslation();
  const showToast = useToast();
  const hideToast = useHideToast();
  const isFocused = useIsFocused();
  const permission = usePermission('camera');
  const [wasRefused, setWasRefused] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [sheet, setSheet] = useState<'code' | 'location'>();
  const lastSeenTimes = useRef(new Map<string, number>());

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        lastSeenTimes.current.clear();
        setIsTorchOn(false);
        setHasCameraFailed(false);
      }),
    [navigation],
  );

  function getMode() {
    if (permission.status === undefined) {
      return 'loading';
    }
    if (permission.status === 'granted') {
      return hasCameraFailed ? 'failed' : 'camera';
    }
    return permission.status === 'denied' && !wasRefused ? 'introduction' : permission.status;
  }

  function handleScannedValue(value: string) {
    // Frames keep arriving until the camera has stopped.
    if (!navigation.isFocused()) {
      return;
    }
    const isRepeat = Date.now() - (lastSeenTimes.current.get(value) ?? 0) < REPEAT_WINDOW_MS;
    lastSeenTimes.current.set(value, Date.now());
    if (isRepeat) {
      return;
    }
    const scannedCode = parseScannedCode(value);
    if (!scannedCode) {
      showToast(t('games.errors.unknown_code'), 'error');
      return;
    }
    hideToast();
    haptics.trigger('success');
    if ('code' in scannedCode) {
      navigation.navigate('CourtCode', scannedCode);
    } else {
      navigation.navigate('Lobby', scannedCode);
    }
  }

  return {
    mode: getMode(),
    isCameraActive: isFocused && !sheet,
    isTorchOn,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(undefined),
    setHasCameraFailed,
    handleScannedValue,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    requestPermission: () =>
      permission
        .request()
        .then(status => setWasRefused(status !== 'granted'), crashReporter.recordError),
    openSettings: () => linking.openAppSettings().catch(crashReporter.recordError),
    openCode(code: string) {
      hideToast();
      setSheet(undefined);
      navigation.navigate('CourtCode', {code});
    },
    openLocation(locationId: string) {
      setSheet(undefined);
      navigation.navigate('ChooseCourt', {locationId});
    },
  } as const;
}
