import {useWindowDimensions, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import type {LocationDetailViewModel} from './useLocationDetailViewModel';

const MIN_TILE_WIDTH = 94;

export function ActionTiles({
  location,
  viewModel,
}: {
  location: Schemas['Location'];
  viewModel: LocationDetailViewModel;
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const tiles: {label: string; icon: IconName; onPress(): void}[] = [
    {label: t('location.startGame'), icon: 'play', onPress: viewModel.startGame},
    ...(location.usesReservations
      ? [{label: t('location.reserve'), icon: 'calendar' as const, onPress: viewModel.reserve}]
      : []),
    {
      label: t('location.directions'),
      icon: 'navigate',
      onPress: () => viewModel.openDirections(location),
    },
    {label: t('location.buzz'), icon: 'notifications', onPress: viewModel.sendBuzz},
  ];
  const hasTwoColumns = isLargeText || width < tiles.length * MIN_TILE_WIDTH;
  return (
    <View style={styles.tiles}>
      {tiles.map(({label, icon, onPress}) => (
        <Touchable
          key={icon}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, hasTwoColumns && styles.halfTile]}>
          <Icon name={icon} size={20} color="primaryText" />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
