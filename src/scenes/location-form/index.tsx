import {DiscardGuard} from 'components/DiscardGuard';
import {Header} from 'components/Header';
import {PositionProblemSheet} from 'components/PositionProblemSheet';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import type {Schemas} from 'data/api';
import {useLocation} from 'data/queries/locations';
import {useRouteParams} from 'navigation/hooks';
import {DetailsStep} from './DetailsStep';
import {PinStep} from './PinStep';
import {useLocationFormViewModel} from './useLocationFormViewModel';

function LocationForm({existing}: {existing?: Schemas['Location']}) {
  const viewModel = useLocationFormViewModel(existing);
  const {step, position} = viewModel;
  return (
    <>
      {step === 'details' ? (
        <DetailsStep viewModel={viewModel} />
      ) : (
        <PinStep viewModel={viewModel} />
      )}
      <PositionProblemSheet
        problem={position.problem}
        onRetry={viewModel.placePinAtPosition}
        onClose={position.dismiss}
      />
      <DiscardGuard isActive={viewModel.hasUnsavedInput} />
    </>
  );
}

export function RegisterLocationScene() {
  return <LocationForm />;
}

export function EditLocationScene() {
  const query = useLocation(useRouteParams<'EditLocation'>().locationId);
  return query.data ? (
    <LocationForm existing={query.data} />
  ) : (
    <Screen header={<Header />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
