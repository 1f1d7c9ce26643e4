import {FlashList} from '@shopify/flash-list';
import {RefreshControl, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {useBottomPadding} from 'components/Screen';
import {Text} from 'components/Text';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useServices} from 'services';
import {CourtColumn} from './CourtColumn';
import type {DayLayoutProps} from './DayList';
import {AXIS_WIDTH, useStyles} from './styles';
import {createTimeline} from './timeline';

const MIN_COLUMN_WIDTH = 118;
const HEADER_HEIGHT = 44;
const MAX_GRID_SCALE = 1.6;

/** Time runs down and courts run across. The slots are drawn once, behind the virtualized columns. */
export function DayGrid({club, day, onRefresh, onSelect}: DayLayoutProps) {
  const styles = useStyles();
  const scale = Math.min(MAX_GRID_SCALE, Math.max(1, useServices().useFontScale()));
  const availableWidth = useWindowDimensions().width - AXIS_WIDTH;
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomPadding();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const timeline = createTimeline(day, scale);
  const headerHeight = HEADER_HEIGHT * scale;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * scale, availableWidth / day.courts.length);
  return (
    <Animated.ScrollView
      onScroll={handleScroll}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.grid, {paddingBottom}]}>
      <View aria-hidden style={[styles.axis, {paddingTop: headerHeight}]}>
        {timeline.hours.map(hour => (
          <Text key={hour} variant="micro" color="textMuted" style={{height: timeline.hourHeight}}>
            {hour}
          </Text>
        ))}
      </View>
      <View style={[styles.columns, {height: headerHeight + timeline.height}]}>
        {day.slots.map(slot => (
          <View
            key={slot.startTime}
            style={[styles.slot, timeline.getFrame(slot), {marginTop: headerHeight}]}
          />
        ))}
        <FlashList
          horizontal
          data={day.courts}
          keyExtractor={court => court.id}
          renderItem={({item: court}) => (
            <CourtColumn
              court={court}
              isArchived={club.courts.some(({id, isArchived}) => id === court.id && isArchived)}
              reservations={day.reservations.filter(({courtId}) => courtId === court.id)}
              timeline={timeline}
              width={columnWidth}
              headerHeight={headerHeight}
              scrollOffset={scrollOffset}
              onSelect={onSelect}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}
