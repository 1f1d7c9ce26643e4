import type {PropsWithChildren, ReactNode} from 'react';
import {ErrorBanner, OfflineBanner} from 'components/Banner';
import {Button, type ButtonProps} from 'components/Button';
import {DiscardGuard} from 'components/DiscardGuard';
import {Screen} from 'components/Screen';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {AffectedReservationsSheet} from './AffectedReservationsSheet';
import type {ScheduleChangeState} from './useScheduleChange';

interface ScheduleFormScreenProps {
  header: ReactNode;
  change: ScheduleChangeState;
  isDirty: boolean;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A dashboard page with one change to save. */
export function ScheduleFormScreen({
  header,
  change,
  isDirty,
  action,
  secondaryAction,
  children,
}: PropsWithChildren<ScheduleFormScreenProps>) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={header}
      footer={
        <>
          <OfflineBanner message={t('club.offline')} />
          {!change.affected && <ErrorBanner message={change.errorMessage} />}
          <Button
            {...action}
            isDisabled={action.isDisabled || !isOnline}
            isLoading={change.isSaving}
          />
          {secondaryAction && (
            <Button variant="text" isDisabled={!isOnline || change.isSaving} {...secondaryAction} />
          )}
        </>
      }>
      {children}
      {change.affected && <AffectedReservationsSheet affected={change.affected} change={change} />}
      <DiscardGuard isActive={isDirty && !change.isSaving} />
    </Screen>
  );
}
