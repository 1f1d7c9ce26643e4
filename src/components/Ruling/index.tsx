import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

/** The answer to a dispute, as shown in a chapter and in a search result. */
export function Ruling({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.ruling}>
      <Text variant="reading" color="successText" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

/** Such as "Articles 9, 14". Undefined without articles. */
export function useArticlesLabel(articles: number[]): string | undefined {
  const {t} = useTranslation();
  return articles.length > 0
    ? t('rules.articles', {count: articles.length, numbers: articles.join(', ')})
    : undefined;
}
