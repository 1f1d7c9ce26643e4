import {useState} from 'react';
import {View} from 'react-native';
import {ListCard} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {Stepper} from 'components/Stepper';
import {FieldError} from 'components/TextField';
import {MAX_RANGES_PER_DAY, SLOT_MINUTES_LIMITS} from 'data/queries/clubs';
import {useTranslation} from 'i18n';
import {CopyDaySheet} from './CopyDaySheet';
import {RangeRow} from './RangeRow';
import {useStyles} from './styles';
import {useWeekdayNames} from './useWeekdayNames';
import {
  addRange,
  findProblem,
  formatRange,
  listRanges,
  replaceRanges,
  type TimeRange,
  WEEKDAYS,
  type WeeklyHours,
} from './weeklyHours';

interface HoursEditorProps {
  hours: WeeklyHours;
  onChange(hours: WeeklyHours): void;
}

function DayEditor({hours, weekday, onChange}: HoursEditorProps & {weekday: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isCopying, setIsCopying] = useState(false);
  const ranges = listRanges(hours, weekday);
  const setRanges = (newRanges: TimeRange[]) =>
    onChange(replaceRanges(hours, [weekday], newRanges));
  return (
    <View style={styles.dayEditor}>
      {ranges.map((range, index) => (
        <RangeRow
          key={index}
          range={range}
          slotMinutes={hours.slotMinutes}
          onChange={changed => setRanges(ranges.map(other => (other === range ? changed : other)))}
          onRemove={() => setRanges(ranges.filter(other => other !== range))}
        />
      ))}
      <View style={styles.chips}>
        {ranges.length < MAX_RANGES_PER_DAY && (
          <Chip
            icon="add"
            label={t('club.hours.add')}
            onPress={() => setRanges(addRange(ranges))}
          />
        )}
        <Chip icon="copy-outline" label={t('club.hours.copy')} onPress={() => setIsCopying(true)} />
      </View>
      {isCopying && (
        <CopyDaySheet
          sourceWeekday={weekday}
          onCopy={weekdays => onChange(replaceRanges(hours, weekdays, ranges))}
          onClose={() => setIsCopying(false)}
        />
      )}
    </View>
  );
}

export function HoursEditor({hours, onChange}: HoursEditorProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {getWeekdayTitle} = useWeekdayNames();
  const [expandedWeekday, setExpandedWeekday] = useState(WEEKDAYS[0]);
  return (
    <>
      <ListCard>
        <Stepper
          label={t('club.hours.slotLength')}
          value={hours.slotMinutes}
          min={SLOT_MINUTES_LIMITS.minimum}
          max={SLOT_MINUTES_LIMITS.maximum}
          step={15}
          formatValue={minutes => t('common.minutes', {minutes})}
          onChange={slotMinutes => onChange({...hours, slotMinutes})}
        />
      </ListCard>
      <ListCard>
        {WEEKDAYS.map(weekday => {
          const isExpanded = weekday === expandedWeekday;
          const problem = findProblem(hours, weekday);
          return (
            <View key={weekday}>
              <ListRow
                title={getWeekdayTitle(weekday)}
                aria-expanded={isExpanded}
                subtitle={
                  listRanges(hours, weekday).map(formatRange).join('\n') || t('club.hours.closed')
                }
                accessory={
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={20}
                    color="textMuted"
                  />
                }
                onPress={() => setExpandedWeekday(isExpanded ? undefined : weekday)}
              />
              {problem && (
                <View style={styles.dayEditor}>
                  <FieldError message={t(`club.hours.problems.${problem}`)} />
                </View>
              )}
              {isExpanded && <DayEditor hours={hours} weekday={weekday} onChange={onChange} />}
            </View>
          );
        })}
      </ListCard>
    </>
  );
}
