import {View} from 'react-native';
import type {IconName} from 'components/Icon';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles} from './styles';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; icon?: IconName; onPress(): void};
}

export function SectionHeader({title, action}: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, !action && styles.withoutAction]}>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          {action.icon && <Icon name={action.icon} size={18} color="primaryText" />}
          <Text variant="label" color="primaryText" style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
