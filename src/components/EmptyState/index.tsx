import {useWindowDimensions, View} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import type {IconName} from 'components/Icon';
import {ThrowIllustration} from 'components/Illustration';
import {Text} from 'components/Text';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useStyles} from './styles';

/** In a lower window, the large illustration would push the action out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
  /** A smaller form, for use inside a card or sheet. */
  isCompact?: boolean;
  /** False where the illustration would push the action out of view. */
  hasIllustration?: boolean;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  isCompact = false,
  hasIllustration = true,
}: EmptyStateProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isFullSize =
    useWindowDimensions().height >= MIN_FULL_SIZE_WINDOW_HEIGHT && !isLargeText && !isCompact;
  return (
    <View
      style={[
        styles.container,
        !isCompact && styles.centered,
        isFullSize && styles.fullSize,
        !hasIllustration && styles.padded,
      ]}>
      {hasIllustration && (
        <ThrowIllustration icon={isFullSize ? icon : undefined} height={isFullSize ? 150 : 84} />
      )}
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'subtitle'}
        align="center"
        style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && (
        <Button
          isCompact={isCompact}
          style={[styles.action, !isLargeText && styles.narrowAction]}
          {...action}
        />
      )}
    </View>
  );
}
