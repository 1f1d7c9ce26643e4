import type {ButtonProps} from 'components/Button';
import type {IconName} from 'components/Icon';
import {ResultIcon, ResultSheet, type SheetResult} from 'components/ResultSheet';
import type {PositionProblem} from 'data/queries/position';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

const ICONS: Record<PositionProblem, IconName> = {
  permission_denied: 'location',
  permission_blocked: 'lock-closed',
  services_disabled: 'power',
  inaccurate: 'locate',
  mocked: 'warning',
  timeout: 'hourglass',
  unavailable: 'cloudy',
};

interface PositionProblemSheetProps {
  problem: PositionProblem | undefined;
  onRetry(): void;
  onClose(): void;
}

/** Explains why there is no usable position, with the way out for that cause. */
export function usePositionProblemResult({
  problem,
  onRetry,
  onClose,
}: PositionProblemSheetProps): SheetResult | undefined {
  const {t} = useTranslation();
  const {linking, geolocation} = useServices();
  if (!problem) {
    return undefined;
  }
  const retry = {label: t('common.retry'), onPress: onRetry};
  const cancel = {label: t('common.cancel'), onPress: onClose};
  const appSettings: ButtonProps = {
    label: t('common.openSettings'),
    icon: 'settings',
    onPress: linking.openAppSettings,
  };
  const actions: Partial<Record<PositionProblem, ButtonProps[]>> = {
    permission_denied: [{label: t('location.position.allow'), onPress: onRetry}, cancel],
    permission_blocked: [appSettings, retry],
    services_disabled: [{...appSettings, onPress: geolocation.openLocationSettings}, retry],
    inaccurate: [appSettings, retry],
  };
  return {
    illustration: <ResultIcon icon={ICONS[problem]} />,
    title: t(`location.position.${problem}.title`),
    message: t(`location.position.${problem}.message`),
    actions: actions[problem] ?? [retry, cancel],
  };
}

export function PositionProblemSheet(props: PositionProblemSheetProps) {
  return <ResultSheet result={usePositionProblemResult(props)} onClose={props.onClose} />;
}
