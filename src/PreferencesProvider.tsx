import {type PropsWithChildren, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from 'data/store';
import {useOnForeground} from 'hooks/useOnForeground';
import {LanguageContext, LANGUAGES, selectLanguage} from 'i18n';
import {useServices} from 'services';
import {ThemeContext, themes} from 'theme';

/** Provides the theme and the language: the player's choice, else the phone's setting. */
export function PreferencesProvider({children}: PropsWithChildren) {
  const {locale} = useServices();
  const preferences = useAppSelector(state => state.preferences);
  const systemColorScheme = useColorScheme();
  const [systemLanguage, setSystemLanguage] = useState(() =>
    selectLanguage(locale.getLanguageTags()),
  );
  useOnForeground(() => setSystemLanguage(selectLanguage(locale.getLanguageTags())));

  const isDark =
    (preferences.theme === 'system' ? systemColorScheme : preferences.theme) === 'dark';
  const language =
    LANGUAGES.find(candidate => candidate === preferences.language) ?? systemLanguage;
  return (
    <ThemeContext value={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <LanguageContext value={language}>{children}</LanguageContext>
    </ThemeContext>
  );
}
