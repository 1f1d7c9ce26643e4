import {useStickerRequests} from 'data/queries/stickers';
import {useStackNavigation} from 'navigation/hooks';

export function useStickersViewModel() {
  const navigation = useStackNavigation();
  const query = useStickerRequests();
  return {
    query,
    nextRequestAt: query.data?.nextRequestAt ?? undefined,
    requestStickers: () => navigation.navigate('RequestStickers'),
    openScanner: () => navigation.popTo('Tabs', {screen: 'Play'}),
  };
}
