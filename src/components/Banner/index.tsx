import {useIsFocused} from '@react-navigation/native';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useIsOnline} from 'hooks/useIsOnline';
import {type Tone, toneColors, useTheme} from 'theme';
import {useStyles} from './styles';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: {label: string; onPress(): void};
  style?: StyleProp<ViewStyle>;
}

export function Banner({message, icon, tone = 'highlight', action, style}: BannerProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {text, container} = toneColors[tone];
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        {backgroundColor: colors[container]},
        style,
      ]}>
      <View style={[styles.content, !isLargeText && styles.growing]}>
        <Icon name={icon} size={20} color={text} />
        <Text variant="label" color={text} style={styles.growing}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, !isLargeText && styles.inlineAction]}>
          <Text variant="label" color={text} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows and announces a failed action. It renders nothing without a message. */
export function ErrorBanner({message}: {message: string | undefined}) {
  useAnnouncement(message);
  return message ? <Banner tone="primary" icon="alert-circle" message={message} /> : null;
}

/** Renders only while the phone is offline. */
export function OfflineBanner({message}: {message: string}) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useAnnouncement(!isOnline && isFocused ? message : undefined);
  return isOnline ? null : <Banner icon="cloud-offline" message={message} />;
}
