import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {hasErrorCode} from 'data/api';
import {CHECK_IN_RANGE_METERS} from 'data/queries/checkIns';
import type {LocationSummary} from 'data/queries/locations';
import {useExactPosition} from 'data/queries/position';
import {useLinkSticker} from 'data/queries/stickers';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';

export type LinkStickerViewModel = ReturnType<typeof useLinkStickerViewModel>;

function useLinkErrorMessage(error: Error | null): string | undefined {
  const {t, formatDistance} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (hasErrorCode(error, 'distance_exceeded')) {
    return t('stickers.link.tooFar', {
      // Rounded up, so that a refusal never shows the allowed distance.
      distance: formatDistance(Math.ceil(Number(error.problem.distanceMeters) / 10) * 10),
      range: formatDistance(CHECK_IN_RANGE_METERS),
    });
  }
  return error && !hasErrorCode(error, 'position_required') ? getErrorMessage(error) : undefined;
}

export function useLinkStickerViewModel() {
  const navigation = useStackNavigation();
  const {haptics} = useServices();
  const {code} = useRouteParams<'LinkSticker'>();
  const [location, setLocation] = useState<LocationSummary>();
  const position = useExactPosition();
  const mutation = useLinkSticker(code);
  const linkedCourt = mutation.data?.court ?? undefined;
  const isAlreadyLinked = hasErrorCode(mutation.error, 'sticker_already_linked');

  // Going back from the courts returns to the locations.
  usePreventRemove(location !== undefined && !linkedCourt && !isAlreadyLinked, () => {
    if (!mutation.isPending) {
      position.dismiss();
      mutation.reset();
      setLocation(undefined);
    }
  });

  const onSuccess = () => haptics.trigger('success');

  async function linkWithPosition(courtId: string) {
    const fix = await position.requestFix();
    if (fix) {
      const {lat, lon, accuracyMeters} = fix;
      mutation.mutate({courtId, position: {lat, lon, accuracyMeters}}, {onSuccess});
    }
  }

  /** The position leaves the phone only when the server asks for it. */
  function link(courtId: string) {
    position.dismiss();
    mutation.mutate(
      {courtId},
      {
        onSuccess,
        onError: error => hasErrorCode(error, 'position_required') && linkWithPosition(courtId),
      },
    );
  }

  return {
    printedCode: code.replace(/(.{4})(?=.)/g, '$1-'),
    location,
    selectLocation: setLocation,
    position,
    link,
    isLinking: mutation.isPending || position.isLocating,
    errorMessage: useLinkErrorMessage(mutation.error),
    linkedCourt,
    isAlreadyLinked,
    registerLocation: () => navigation.navigate('RegisterLocation', {shouldGoBack: true}),
    startGame: (courtId: string) => navigation.replace('Lobby', {courtId}),
    openLinkedCourt: () => navigation.replace('CourtCode', {code}),
    close: navigation.goBack,
  };
}
