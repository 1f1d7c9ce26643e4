import {useEffect, useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {spacing} from 'theme';
import {DAY_GAP, useStyles} from './styles';

interface DayStripProps {
  days: {date: string; isOpen: boolean}[];
  value: string;
  onChange(date: string): void;
}

export function DayStrip({days, value, onChange}: DayStripProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {haptics} = useServices();
  const formatLocalDate = useLocalDateFormat();
  const scrollViewRef = useRef<ScrollView>(null);
  const dayWidth = useIsLargeText() ? 78 : 52;
  const selectedIndex = days.findIndex(({date}) => date === value);
  const selectedCenter = spacing.lg + selectedIndex * (dayWidth + DAY_GAP) + dayWidth / 2;
  const scrollOffset = Math.max(0, selectedCenter - useWindowDimensions().width / 2);
  useEffect(() => scrollViewRef.current?.scrollTo({x: scrollOffset}), [scrollOffset]);

  return (
    <View>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.strip}>
          {days.map(({date, isOpen}) => {
            const isSelected = date === value;
            const day = formatLocalDate(date, 'long');
            const unselectedColor = isOpen ? 'text' : 'textMuted';
            const color = isSelected ? 'background' : unselectedColor;
            return (
              <Touchable
                key={date}
                role="tab"
                aria-selected={isSelected}
                aria-label={isOpen ? day : t('reservations.closedDay', {day})}
                onPress={() => {
                  haptics.trigger('selection');
                  onChange(date);
                }}
                style={[
                  styles.day,
                  {width: dayWidth},
                  !isOpen && styles.closed,
                  isSelected && styles.selected,
                ]}>
                <Text variant="caption" color={color} numberOfLines={1}>
                  {formatLocalDate(date, 'weekday')}
                </Text>
                <Text variant="heading" color={color}>
                  {formatLocalDate(date, 'dayOfMonth')}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
