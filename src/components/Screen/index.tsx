import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactNode, useContext} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormScrollView, type FormScrollViewProps} from 'components/FormScrollView';
import {Glow} from 'components/Gradient';
import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {spacing} from 'theme';
import {useStyles} from './styles';

/** The height by which the Play button rises above the tab bar, plus a margin. */
const PLAY_BUTTON_CLEARANCE = spacing.xxl;

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned above the keyboard, the home indicator and the tab bar. */
  footer?: ReactNode;
  /** False for a screen that holds its own list; the children then fill the screen without padding. */
  isScrollable?: boolean;
  /** Lets the content start under the status bar. */
  isFullBleed?: boolean;
  hasGlow?: boolean;
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollProps?: FormScrollViewProps;
}

/** The bottom padding that keeps content clear of the home indicator, or of the Play button inside a tab. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? PLAY_BUTTON_CLEARANCE : Math.max(insets.bottom, spacing.lg);
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullBleed = false,
  hasGlow = false,
  onRefresh,
  contentStyle,
  scrollProps,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const safeBottomPadding = useBottomPadding();
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : safeBottomPadding;
  return (
    // Android draws edge to edge, so the window does not resize for the keyboard there either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isFullBleed && {paddingTop: insets.top}]}>
      {hasGlow && <Glow />}
      {header}
      {isScrollable ? (
        <FormScrollView
          refreshControl={
            onRefresh && (
              <RefreshControl {...refreshProps} progressViewOffset={isFullBleed ? insets.top : 0} />
            )
          }
          contentContainerStyle={[styles.content, !footer && {paddingBottom}, contentStyle]}
          {...scrollProps}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, {paddingBottom}]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}
