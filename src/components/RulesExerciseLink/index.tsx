import {useNavigation} from '@react-navigation/native';
import {ListCard} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {useTranslation} from 'i18n';

export function RulesExerciseLink() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="eye"
        title={t('rules.exercise.title')}
        subtitle={t('rules.exercise.summary')}
        onPress={() => navigation.navigate('RulesExercise')}
      />
    </ListCard>
  );
}
