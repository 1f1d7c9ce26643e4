import {useState} from 'react';
import {Header} from 'components/Header';
import {useUpdateClub} from 'data/queries/clubs';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {type ClubPageProps, createClubScene} from '../createClubScene';
import {ScheduleFormScreen} from '../ScheduleFormScreen';
import {useScheduleChange} from '../useScheduleChange';
import {HoursEditor} from './HoursEditor';
import {hasProblem, type WeeklyHours} from './weeklyHours';

function HoursPage({club: {id, openingSlots, slotMinutes}}: ClubPageProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const change = useScheduleChange(useUpdateClub(id), navigation.goBack);
  const [draft, setDraft] = useState<WeeklyHours>();
  const hours = draft ?? {openingSlots, slotMinutes};
  return (
    <ScheduleFormScreen
      header={<Header title={t('club.hours.title')} />}
      change={change}
      isDirty={draft !== undefined}
      action={{
        label: t('common.save'),
        isDisabled: !draft || hasProblem(hours),
        onPress: () => change.save(hours),
      }}>
      <HoursEditor hours={hours} onChange={setDraft} />
    </ScheduleFormScreen>
  );
}

export const ClubHoursScene = createClubScene(HoursPage);
