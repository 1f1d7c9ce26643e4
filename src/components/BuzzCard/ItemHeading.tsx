import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

interface ItemHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  isUnread: boolean;
}

export function ItemHeading({leading, title, subtitle, isUnread}: ItemHeadingProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      {isUnread && (
        <View accessible role="img" aria-label={t('buzz.unread')} style={styles.unreadDot} />
      )}
    </View>
  );
}
