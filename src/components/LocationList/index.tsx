import {ListCard} from 'components/Card';
import {LocationRow} from 'components/LocationRow';
import {SectionHeader} from 'components/SectionHeader';
import type {LocationSummary} from 'data/queries/locations';

interface LocationListProps {
  title?: string;
  locations: (LocationSummary & {distanceMeters?: number})[];
  onSelect(location: LocationSummary): void;
}

/** A titled card of locations. It renders nothing when there are none. */
export function LocationList({title, locations, onSelect}: LocationListProps) {
  return locations.length === 0 ? null : (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <ListCard>
        {locations.map(({distanceMeters, ...location}) => (
          <LocationRow
            key={location.id}
            location={location}
            distanceMeters={distanceMeters}
            onPress={() => onSelect(location)}
          />
        ))}
      </ListCard>
    </>
  );
}
