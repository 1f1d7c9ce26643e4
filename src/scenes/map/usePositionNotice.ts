import {useEffect, useEffectEvent} from 'react';
import {usePosition} from 'data/queries/position';
import {useStoredState} from 'data/storage/useStoredState';
import {usePermission} from 'hooks/usePermission';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {storedHasAskedPermission} from './storedMapState';

/** Asks for the location permission on the first visit. Returns why there is no position, with the way out. */
export function usePositionNotice() {
  const {t} = useTranslation();
  const {linking, geolocation} = useServices();
  const permission = usePermission('location');
  const {failure, refetch} = usePosition();
  const hasAsked = useStoredState(storedHasAskedPermission);

  const shouldAsk = permission.status === 'denied' && !hasAsked.isLoading && !hasAsked.value;
  const askPermission = useEffectEvent(() => {
    hasAsked.setValue(true);
    void permission.request();
  });
  useEffect(() => {
    if (shouldAsk) {
      askPermission();
    }
  }, [shouldAsk]);

  if (permission.status === 'blocked') {
    return {
      message: t('map.permissionBanner'),
      action: {label: t('map.settings'), onPress: linking.openAppSettings},
    };
  }
  if (permission.status === 'denied') {
    return {
      message: t('map.permissionBanner'),
      action: {label: t('map.allow'), onPress: permission.request},
    };
  }
  if (failure === 'services_disabled') {
    return {
      message: t('map.servicesBanner'),
      action: {label: t('map.settings'), onPress: geolocation.openLocationSettings},
    };
  }
  return (
    failure && {message: t('map.positionBanner'), action: {label: t('map.retry'), onPress: refetch}}
  );
}
