import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Touchable} from 'components/Touchable';
import {useOptionalUser} from 'data/queries/currentUser';
import {useTranslation} from 'i18n';
import {sizes} from 'theme';

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function ProfileButton() {
  const navigation = useNavigation();
  const user = useOptionalUser();
  const {t} = useTranslation();
  return user ? (
    <Touchable
      aria-label={t('common.profile')}
      onPress={() => navigation.navigate('Profile')}
      style={styles.button}>
      <Avatar name={user.displayName} />
    </Touchable>
  ) : null;
}
