import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {ProfileButton} from 'components/ProfileButton';
import {Text} from 'components/Text';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

interface HeaderProps {
  title?: string;
  /** Muted text after the title, or below it at large text sizes. */
  detail?: string;
  /** Icon buttons or a badge at the end. */
  actions?: ReactNode;
  /** Replaces going back. */
  onBack?(): void;
}

/** The header of a pushed screen. */
export function Header({title, detail, actions, onBack}: HeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
            {detail && !isLargeText ? (
              <Text variant="label" color="textMuted">{` · ${detail}`}</Text>
            ) : null}
          </Text>
        ) : null}
        {detail && isLargeText ? (
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** The header of a tab: a large title and the avatar that opens Profile. */
export const TabHeader = memo(function TabHeaderView({title}: {title: string}) {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <ProfileButton />
    </View>
  );
});
