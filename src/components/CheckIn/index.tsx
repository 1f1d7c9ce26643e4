import {usePositionProblemResult} from 'components/PositionProblemSheet';
import {ResultIcon, ResultSheet, type SheetResult} from 'components/ResultSheet';
import {hasErrorCode} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {CHECK_IN_DURATION_MINUTES, CHECK_IN_RANGE_METERS} from 'data/queries/checkIns';
import {useLocation} from 'data/queries/locations';
import {useTranslation} from 'i18n';
import {DistanceDiagram} from './DistanceDiagram';
import type {CheckInAttempt, CheckInFlow} from './useCheckInFlow';
import {useOpenDirections} from './useOpenDirections';

function AttemptSheet({
  flow,
  attempt: {location, replacedName},
}: {
  flow: CheckInFlow;
  attempt: CheckInAttempt;
}) {
  const {t, formatDistance, formatDuration, formatTime} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openDirections = useOpenDirections();
  const {data: details} = useLocation(location.id);
  const retry = {label: t('common.retry'), onPress: () => void flow.start(location)};
  const cancel = {label: t('common.cancel'), onPress: flow.close};
  const positionResult = usePositionProblemResult({
    problem: flow.positionProblem,
    onRetry: retry.onPress,
    onClose: flow.close,
  });

  function describeDistance(distanceMeters: number): SheetResult {
    // Rounded up, so that a refusal never shows the allowed distance.
    const distance = formatDistance(Math.ceil(distanceMeters / 10) * 10);
    return {
      illustration: (
        <DistanceDiagram distanceMeters={distanceMeters} courtCount={location.courtCount} />
      ),
      title: t('location.checkIn.distanceTitle', {distance}),
      message: t('location.checkIn.distanceMessage', {
        range: formatDistance(CHECK_IN_RANGE_METERS),
        name: location.name,
      }),
      actions: [
        {
          label: t('location.openDirections'),
          icon: 'navigate',
          isDisabled: !details,
          onPress: () => details && openDirections(details),
        },
        retry,
      ],
    };
  }

  function describeSuccess(expiresAt: string): SheetResult {
    const duration = formatDuration(CHECK_IN_DURATION_MINUTES);
    const message = t('location.checkIn.successMessage', {
      name: location.name,
      duration,
      time: formatTime(expiresAt),
    });
    return {
      illustration: <ResultIcon icon="checkmark" tone="success" />,
      title: t('location.checkIn.successTitle'),
      message: replacedName
        ? `${message} ${t('location.checkIn.replaces', {name: replacedName})}`
        : message,
      actions: [{label: t('common.done'), onPress: flow.close}],
    };
  }

  function describeProgress(): SheetResult {
    if (flow.createdCheckIn) {
      return describeSuccess(flow.createdCheckIn.expiresAt);
    }
    if (hasErrorCode(flow.error, 'distance_exceeded')) {
      return describeDistance(Number(flow.error.problem.distanceMeters));
    }
    if (flow.error) {
      return {
        illustration: <ResultIcon icon="alert" />,
        title: t('location.checkIn.failedTitle'),
        message: getErrorMessage(flow.error),
        actions: [retry, cancel],
      };
    }
    return {
      illustration: <ResultIcon tone="secondary" />,
      title: t('location.checkIn.locatingTitle'),
      message: t('location.checkIn.locatingMessage'),
      actions: [{...cancel, variant: 'secondary'}],
    };
  }

  return <ResultSheet result={positionResult ?? describeProgress()} onClose={flow.close} />;
}

export function CheckInSheet({flow}: {flow: CheckInFlow}) {
  return flow.attempt ? <AttemptSheet flow={flow} attempt={flow.attempt} /> : null;
}
