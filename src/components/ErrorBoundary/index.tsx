import {Component, type PropsWithChildren, useEffect} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

function RecoveryScreen({error, onRestart}: {error: Error; onRestart(): void}) {
  const {t} = useTranslation();
  const {crashReporter, splashScreen} = useServices();
  useEffect(() => {
    crashReporter.recordError(error);
    splashScreen.hide();
  }, [crashReporter, error, splashScreen]);
  return (
    <Screen hasGlow>
      <EmptyState
        icon="alert"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.action'), icon: 'refresh', onPress: onRestart}}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  error?: Error;
}

/** Reports a render error, and mounts its children afresh on request. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return {error};
  }

  render() {
    const {error} = this.state;
    return error ? (
      <RecoveryScreen error={error} onRestart={() => this.setState({error: undefined})} />
    ) : (
      this.props.children
    );
  }
}
