import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

export function RatingCard({
  rating,
  badge,
  children,
}: PropsWithChildren<{rating: number; badge: ReactNode}>) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textMuted">
        {t('history.stats.rating')}
      </Text>
      <View style={styles.line}>
        <Text variant="display">{rating}</Text>
        {badge}
      </View>
      {children}
    </Card>
  );
}
