import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import {type Format, TEAM_SIZES} from './teams';

interface FormatPickerProps {
  value: Format;
  isDisabled: boolean;
  onChange(format: Format): void;
}

export function FormatPicker({value, isDisabled, onChange}: FormatPickerProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={t('games.lobby.format')} style={styles.formats}>
      {(Object.keys(TEAM_SIZES) as Format[]).map(format => (
        <Touchable
          key={format}
          role="radio"
          aria-checked={format === value}
          aria-label={`${format}, ${t(`games.formats.${format}`)}`}
          disabled={isDisabled}
          onPress={() => onChange(format)}
          style={[styles.format, format === value && styles.selectedFormat]}>
          <Text variant="subtitle">{format}</Text>
          {!isLargeText && (
            <Text variant="caption" color={format === value ? 'text' : 'textMuted'}>
              {t(`games.formats.${format}`)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}
