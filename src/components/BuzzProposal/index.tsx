import {BuzzCard} from 'components/BuzzCard';
import {QueryState} from 'components/QueryState';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {hasErrorCode} from 'data/api';
import {useOpenedBuzz} from 'data/queries/inbox';
import {radius} from 'theme';

/** The Buzz that proposed the location on screen. A deleted Buzz leaves the location as it is. */
export function BuzzProposal({buzzId}: {buzzId: string}) {
  const query = useOpenedBuzz(buzzId);
  return hasErrorCode(query.error, 'not_found') ? null : (
    <QueryState
      isCompact
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={200} borderRadius={radius.md} />
        </Skeleton>
      }>
      {buzz => <BuzzCard isLocationHidden buzz={buzz} />}
    </QueryState>
  );
}
