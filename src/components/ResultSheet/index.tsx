import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import {Icon, type IconName} from 'components/Icon';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {type Tone, toneColors, useTheme} from 'theme';
import {useStyles} from './styles';

export interface SheetResult {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The first is the main action. */
  actions: ButtonProps[];
}

/** An icon in two rings, or a spinner without `icon`. */
export function ResultIcon({icon, tone = 'primary'}: {icon?: IconName; tone?: Tone}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {text, container} = toneColors[tone];
  return (
    <View aria-hidden style={[styles.outerRing, {borderColor: colors[text]}]}>
      <View style={[styles.innerRing, {backgroundColor: colors[container]}]}>
        {icon ? (
          <Icon name={icon} size={44} color={text} />
        ) : (
          <ActivityIndicator size="large" color={colors[text]} />
        )}
      </View>
    </View>
  );
}

/** Shows the progress or outcome of an action. It is open while there is a `result`. */
export function ResultSheet({result, onClose}: {result: SheetResult | undefined; onClose(): void}) {
  const styles = useStyles();
  useAnnouncement(result?.title);
  return result ? (
    <Sheet
      isVisible
      isTitleHidden
      title={result.title}
      onClose={onClose}
      footer={result.actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}>
      <View style={styles.illustration}>{result.illustration}</View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {result.title}
        </Text>
        <Text color="textMuted" align="center">
          {result.message}
        </Text>
      </View>
    </Sheet>
  ) : null;
}
