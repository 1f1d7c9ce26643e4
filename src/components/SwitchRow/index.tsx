import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {useIsNarrowWindow} from 'hooks/useIsNarrowWindow';
import {useServices} from 'services';
import {useStyles} from './styles';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled' | 'style'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes one large target with one label. */
export function SwitchRow({value, onChange, icon, ...rowProps}: SwitchRowProps) {
  const styles = useStyles();
  const {haptics} = useServices();
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      {...rowProps}
      icon={isNarrow ? undefined : icon}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.trigger('selection');
        onChange(!value);
      }}
      accessory={
        <View
          style={[styles.track, value && styles.trackOn, rowProps.isDisabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon name="checkmark" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}
