import {useState} from 'react';
import {OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import type {Schemas} from 'data/api';
import {useTranslation} from 'i18n';
import {listActiveCourts} from '../clubFigures';
import {type ClubPageProps, createClubScene} from '../createClubScene';
import {CourtRows} from './CourtRows';
import {CourtSheet} from './CourtSheet';

function CourtsPage({club, refreshClub}: ClubPageProps) {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<{court?: Schemas['ClubCourt']}>();
  const archivedCourts = club.courts.filter(court => court.isArchived);
  return (
    <Screen
      header={<Header title={t('club.courts.title')} />}
      onRefresh={refreshClub}
      footer={<Button icon="add" label={t('club.courts.add')} onPress={() => setSheet({})} />}>
      <OfflineBanner message={t('club.offline')} />
      <CourtRows courts={listActiveCourts(club)} onSelect={court => setSheet({court})} />
      {archivedCourts.length > 0 && (
        <>
          <SectionHeader title={t('club.courts.archived')} />
          <CourtRows courts={archivedCourts} onSelect={court => setSheet({court})} />
        </>
      )}
      {sheet && <CourtSheet club={club} court={sheet.court} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

export const ClubCourtsScene = createClubScene(CourtsPage);
