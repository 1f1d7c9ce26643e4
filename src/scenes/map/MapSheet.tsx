import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {createContext, useContext, useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {NearbyList} from './NearbyList';
import {PinPreview} from './PinPreview';
import {useStyles} from './styles';
import {useAndroidBack} from './useAndroidBack';
import type {MapViewModel} from './useMapViewModel';

const COLLAPSED_HEIGHT = 104;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().sheetBackground]} />;
}

const IsExpandedContext = createContext(false);

/** A button as well as a drag handle, for players who cannot drag. */
function SheetHandle() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {snapToIndex} = useBottomSheet();
  const isExpanded = useContext(IsExpandedContext);
  return (
    <Touchable
      aria-label={isExpanded ? t('map.collapseList') : t('map.expandList')}
      hitSlop={14}
      onPress={() => snapToIndex(isExpanded ? RESTING_INDEX : EXPANDED_INDEX)}
      style={styles.handleArea}>
      <View style={styles.handle} />
    </Touchable>
  );
}

interface MapSheetProps {
  viewModel: MapViewModel;
  restingHeight: number;
  expandedHeight: number;
  /** Receives the distance from the top of the screen to the sheet. */
  topPosition: SharedValue<number>;
}

export function MapSheet({viewModel, restingHeight, expandedHeight, topPosition}: MapSheetProps) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, restingHeight, expandedHeight],
    [expandedHeight, restingHeight],
  );
  const {selectedLocation, camera, openLocation, clearSelection} = viewModel;

  useEffect(() => sheet.current?.snapToIndex(RESTING_INDEX), [camera, selectedLocation]);
  useAndroidBack(isExpanded || selectedLocation !== undefined, () =>
    selectedLocation ? clearSelection() : sheet.current?.snapToIndex(RESTING_INDEX),
  );

  return (
    <IsExpandedContext value={isExpanded}>
      <BottomSheet
        ref={sheet}
        index={RESTING_INDEX}
        snapPoints={snapPoints}
        animatedPosition={topPosition}
        animateOnMount={false}
        enableDynamicSizing={false}
        // By default the sheet is one accessibility element, which hides its content from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={index => setIsExpanded(index === EXPANDED_INDEX)}>
        <BottomSheetScrollView
          key={selectedLocation?.id}
          contentContainerStyle={styles.sheetContent}>
          {selectedLocation ? (
            <PinPreview
              summary={selectedLocation}
              onOpen={() => openLocation(selectedLocation.id)}
              onClose={clearSelection}
            />
          ) : (
            <NearbyList viewModel={viewModel} />
          )}
        </BottomSheetScrollView>
      </BottomSheet>
    </IsExpandedContext>
  );
}
