import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import {useWeekdayNames} from './useWeekdayNames';
import {WEEKDAYS} from './weeklyHours';

interface CopyDaySheetProps {
  sourceWeekday: number;
  onCopy(weekdays: number[]): void;
  onClose(): void;
}

export function CopyDaySheet({sourceWeekday, onCopy, onClose}: CopyDaySheetProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {getWeekdayName, getWeekdayTitle} = useWeekdayNames();
  const [targets, setTargets] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS.filter(weekday => weekday !== sourceWeekday);
  const areAllSelected = targets.length === otherWeekdays.length;
  return (
    <ConfirmSheet
      isVisible
      title={t('club.hours.copyTitle', {day: getWeekdayName(sourceWeekday)})}
      confirmLabel={t('club.hours.copyConfirm')}
      isConfirmDisabled={targets.length === 0}
      onConfirm={() => {
        onCopy(targets);
        onClose();
      }}
      onClose={onClose}>
      <View style={styles.chips}>
        <Chip
          label={t('club.hours.allDays')}
          isSelected={areAllSelected}
          onPress={() => setTargets(areAllSelected ? [] : otherWeekdays)}
        />
        {otherWeekdays.map(weekday => (
          <Chip
            key={weekday}
            label={getWeekdayTitle(weekday)}
            isSelected={targets.includes(weekday)}
            onPress={() =>
              setTargets(
                targets.includes(weekday)
                  ? targets.filter(other => other !== weekday)
                  : [...targets, weekday],
              )
            }
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
