import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {type CodeScannerProps, useServices} from 'services';
import {useTheme} from 'theme';
import {useStyles} from './styles';

const CORNERS_PATH =
  'M2 24V14A12 12 0 0 1 14 2H24 M76 2H86A12 12 0 0 1 98 14V24 M98 76V86A12 12 0 0 1 86 98H76 M24 98H14A12 12 0 0 1 2 86V76';

export function Viewfinder({
  onToggleTorch,
  ...scannerProps
}: CodeScannerProps & {onToggleTorch(): void}) {
  const styles = useStyles();
  const {CodeScanner} = useServices();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {isTorchOn} = scannerProps;
  return (
    <View style={styles.viewfinder}>
      <CodeScanner style={StyleSheet.absoluteFill} {...scannerProps} />
      <View style={styles.instruction}>
        <Text variant="label" color="white" align="center">
          {t('games.play.instruction')}
        </Text>
      </View>
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.white}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
          <Path
            d="M12 50H88"
            stroke={colors.primaryGradientStart}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <IconButton
        variant="floating"
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        color={isTorchOn ? 'highlightText' : 'text'}
        label={t(isTorchOn ? 'games.play.torchOff' : 'games.play.torchOn')}
        onPress={onToggleTorch}
      />
    </View>
  );
}
