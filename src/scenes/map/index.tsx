import {useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CheckInSheet} from 'components/CheckIn';
import {IconButton} from 'components/IconButton';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {sizes, spacing, useTheme} from 'theme';
import {MapControls} from './MapControls';
import {MapSearch} from './MapSearch';
import {MapSheet} from './MapSheet';
import {createMarkers} from './markers';
import {useStyles} from './styles';
import {useMapViewModel} from './useMapViewModel';

const CONTROLS_HEIGHT = 116;
const MIN_RESTING_HEIGHT = 270;

export function MapScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const {MapView} = useServices();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const viewModel = useMapViewModel();
  const [height, setHeight] = useState(useWindowDimensions().height);
  // The sheet loses its position in a container without height, such as a hidden screen.
  const [hasHeight, setHasHeight] = useState(true);

  const controlsBottom = insets.top + CONTROLS_HEIGHT;
  const restingHeight = Math.max(
    MIN_RESTING_HEIGHT,
    Math.round(height * (isLargeText ? 0.55 : 0.44)),
  );
  const mapInsets = useMemo(
    () => ({top: controlsBottom, bottom: restingHeight}),
    [controlsBottom, restingHeight],
  );
  const sheetTop = useSharedValue(height - restingHeight);
  const recenterStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          Math.max(sheetTop.value, height - restingHeight) - sizes.touchTarget - spacing.lg,
      },
    ],
  }));

  return (
    <View
      style={styles.screen}
      onLayout={({nativeEvent: {layout}}) => {
        setHasHeight(layout.height > 0);
        setHeight(layout.height || height);
      }}>
      <MapView
        key={viewModel.tiles.key}
        style={styles.fill}
        colorScheme={colorScheme}
        camera={viewModel.camera}
        insets={mapInsets}
        isInteractive
        isAnimated={!isMotionReduced}
        markers={createMarkers(viewModel)}
        onRegionChange={viewModel.onRegionChange}
        onPress={viewModel.clearSelection}
        onLoadError={viewModel.tiles.onLoadError}
      />
      <MapControls viewModel={viewModel} />
      <Animated.View style={[styles.recenter, recenterStyle]}>
        <IconButton
          variant="floating"
          icon="locate"
          label={t('map.recenter')}
          onPress={viewModel.recenter}
        />
      </Animated.View>
      {hasHeight && (
        <MapSheet
          viewModel={viewModel}
          restingHeight={restingHeight}
          expandedHeight={Math.max(restingHeight + 1, height - controlsBottom)}
          topPosition={sheetTop}
        />
      )}
      {viewModel.isSearching && <MapSearch viewModel={viewModel} />}
      <CheckInSheet flow={viewModel.checkInFlow} />
    </View>
  );
}
