import {
  getStateFromPath,
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from 'services';
import {features} from './features';
import type {StackParamList} from './types';

const URL_PREFIX = 'carreau://';
const linkConfig = {screens: Object.assign({}, ...features.map(feature => feature.links))};

function parseDeepLink(url: string) {
  return url.startsWith(URL_PREFIX)
    ? getStateFromPath(url.slice(URL_PREFIX.length), linkConfig)?.routes[0]
    : undefined;
}

/** Holds the latest link or tapped notification, also across a sign-in, until a navigator takes it. */
export function usePendingLink() {
  const {linking, notifications, crashReporter} = useServices();
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const unsubscribeFunctions = [linking, notifications].map(source => {
      source
        .getInitialUrl()
        .then(initialUrl => initialUrl && setUrl(initialUrl), crashReporter.recordError);
      return source.subscribe(setUrl);
    });
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [crashReporter, linking, notifications]);
  return {url, clear: () => setUrl(undefined)};
}

export type PendingLink = ReturnType<typeof usePendingLink>;

export function useOpenPendingLink(
  navigation: NavigationContainerRef<StackParamList>,
  {url, clear}: PendingLink,
  isReady: boolean,
): void {
  useEffect(() => {
    if (url && isReady) {
      clear();
      const route = parseDeepLink(url);
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    }
  }, [clear, isReady, navigation, url]);
}
