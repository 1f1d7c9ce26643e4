import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import type {SlotSelection} from './slotSelection';
import {useStyles} from './styles';

const TEXT_COLORS = {free: 'text', taken: 'textMuted', own: 'successText'} as const;
const DISABLED_TEXT_COLORS = {...TEXT_COLORS, free: 'textMuted'} as const;

interface CourtSlotsProps {
  court: Schemas['CourtAvailability'];
  slots: Schemas['Slot'][];
  selectedStart: string | undefined;
  isDisabled: boolean;
  onSelect(selection: SlotSelection): void;
}

function getSlotState(court: Schemas['CourtAvailability'], slotIndex: number) {
  if (court.ownSlotIndexes.includes(slotIndex)) {
    return 'own';
  }
  return court.takenSlotIndexes.includes(slotIndex) ? 'taken' : 'free';
}

export const CourtSlots = memo(function CourtSlotsCard({
  court,
  slots,
  selectedStart,
  isDisabled,
  onSelect,
}: CourtSlotsProps) {
  const styles = useStyles();
  const {t, formatCourtLabel} = useTranslation();
  const isLargeText = useIsLargeText();
  const courtName = formatCourtLabel(court.label);
  const textColors = isDisabled ? DISABLED_TEXT_COLORS : TEXT_COLORS;
  const freeCount = slots.length - court.takenSlotIndexes.length;
  const freeText =
    freeCount > 0
      ? t('reservations.reserve.freeCount', {count: freeCount})
      : t('reservations.reserve.courtFull');
  return (
    <Card style={styles.court}>
      <View style={styles.courtHeader}>
        <Text role="heading" variant="bodyStrong">
          {courtName}
        </Text>
        <Text variant="caption" color="textMuted">
          {court.isBlocked ? t('reservations.reserve.courtBlocked') : freeText}
        </Text>
      </View>
      {!court.isBlocked && (
        <View style={styles.grid}>
          {slots.map(({start, startTime}, index) => {
            const state = getSlotState(court, index);
            const isSelected = !isDisabled && start === selectedStart;
            return (
              <View key={start} style={[styles.cell, isLargeText && styles.wideCell]}>
                <Touchable
                  role="radio"
                  aria-checked={isSelected}
                  aria-label={t(`reservations.reserve.slot.${state}`, {
                    court: courtName,
                    time: startTime,
                  })}
                  disabled={isDisabled || state !== 'free'}
                  onPress={() => onSelect({courtId: court.id, start})}
                  style={[styles.slot, styles[state], isSelected && styles.selected]}>
                  {state === 'own' && <Icon name="checkmark" size={16} color="successText" />}
                  <Text
                    variant={state === 'taken' ? 'body' : 'bodyStrong'}
                    color={isSelected ? 'onFill' : textColors[state]}
                    style={state === 'taken' && styles.takenText}>
                    {startTime}
                  </Text>
                </Touchable>
              </View>
            );
          })}
        </View>
      )}
    </Card>
  );
});
