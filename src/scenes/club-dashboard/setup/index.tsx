import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import {countCourts, listActiveCourts} from '../clubFigures';
import {CourtRows} from '../courts/CourtRows';
import {CourtSheet} from '../courts/CourtSheet';
import {type ClubPageProps, createClubScene} from '../createClubScene';
import {HoursEditor} from '../hours/HoursEditor';
import type {WeeklyHours} from '../hours/weeklyHours';
import {ScheduleFormScreen} from '../ScheduleFormScreen';
import {useOpenDaysText} from '../useOpenDaysText';
import {useStyles} from './styles';
import {STEPS, useClubSetupViewModel} from './useClubSetupViewModel';

function CourtsStep({club}: {club: Schemas['Club']}) {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<{court?: Schemas['ClubCourt']}>();
  return (
    <>
      <CourtRows courts={listActiveCourts(club)} onSelect={court => setSheet({court})} />
      <Button
        variant="secondary"
        icon="add"
        label={t('club.courts.add')}
        onPress={() => setSheet({})}
      />
      {sheet && <CourtSheet club={club} court={sheet.court} onClose={() => setSheet(undefined)} />}
    </>
  );
}

function ReviewStep({club, hours}: {club: Schemas['Club']; hours: WeeklyHours}) {
  const {t} = useTranslation();
  const openDaysText = useOpenDaysText(hours.openingSlots);
  return (
    <>
      <ListCard>
        <ListRow
          icon="grid"
          title={t('club.courts.title')}
          subtitle={t('club.overview.courts', countCourts(club))}
        />
        <ListRow icon="time" title={t('club.hours.title')} subtitle={openDaysText} />
        <ListRow
          icon="hourglass"
          title={t('club.hours.slotLength')}
          subtitle={t('common.minutes', {minutes: hours.slotMinutes})}
        />
      </ListCard>
      {hours.openingSlots.length === 0 && (
        <Banner icon="time" message={t('club.overview.noHours')} />
      )}
      <Text variant="caption" color="textMuted">
        {t('club.settings.rules')}
      </Text>
    </>
  );
}

function SetupPage({club}: ClubPageProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useClubSetupViewModel(club);
  const {step, stepIndex, hours, finishSetup} = viewModel;
  const title = t(`club.setup.steps.${step}.title`);
  const isReview = step === 'review';
  useAnnouncement(title);
  return (
    <ScheduleFormScreen
      key={step}
      header={
        <Header title={t('club.setup.progress', {step: stepIndex + 1, total: STEPS.length})} />
      }
      change={viewModel.change}
      isDirty={viewModel.isDiscardGuardActive}
      action={
        isReview
          ? {label: t('club.setup.switchOn'), onPress: () => finishSetup(true)}
          : {
              label: t('club.setup.next'),
              isDisabled: !viewModel.canContinue,
              onPress: viewModel.goForward,
            }
      }
      secondaryAction={
        isReview ? {label: t('club.setup.later'), onPress: () => finishSetup(false)} : undefined
      }>
      <View style={styles.progress}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <View>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="textMuted">{t(`club.setup.steps.${step}.message`)}</Text>
      </View>
      {step === 'courts' && <CourtsStep club={club} />}
      {step === 'hours' && <HoursEditor hours={hours} onChange={viewModel.setHours} />}
      {isReview && <ReviewStep club={club} hours={hours} />}
    </ScheduleFormScreen>
  );
}

export const ClubSetupScene = createClubScene(SetupPage);
