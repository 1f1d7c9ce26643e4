import {Badge} from 'components/Badge';
import {ListCard} from 'components/Card';
import {ListRow} from 'components/ListRow';
import type {Schemas} from 'data/api';
import {useTranslation} from 'i18n';

interface CourtRowsProps {
  courts: Schemas['ClubCourt'][];
  onSelect(court: Schemas['ClubCourt']): void;
}

export function CourtRows({courts, onSelect}: CourtRowsProps) {
  const {t, formatCourtLabel} = useTranslation();
  return (
    <ListCard>
      {courts.map(court => (
        <ListRow
          key={court.id}
          title={formatCourtLabel(court.label)}
          titleColor={court.isArchived ? 'textMuted' : 'text'}
          trailing={
            !court.isArchived && (
              <Badge
                tone={court.reservable ? 'success' : 'neutral'}
                label={t(court.reservable ? 'club.courts.reservable' : 'club.courts.freePlay')}
              />
            )
          }
          onPress={() => onSelect(court)}
        />
      ))}
    </ListCard>
  );
}
