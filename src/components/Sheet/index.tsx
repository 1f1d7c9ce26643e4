import {useIsFocused} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useEffect, useState} from 'react';
import {KeyboardAvoidingView, Modal, Platform, Pressable, View} from 'react-native';
import {Gesture, GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormScrollView} from 'components/FormScrollView';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';
import {useStyles} from './styles';

const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 70;
/** UIKit ignores a presentation that starts while another modal is being dismissed. */
export const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 120 : 0;

interface SheetProps {
  isVisible: boolean;
  onClose(): void;
  /** The heading, and the dialog's accessibility label. */
  title: string;
  /** For content that draws its own heading. */
  isTitleHidden?: boolean;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
}

function SheetPanel({
  onClose,
  title,
  isTitleHidden,
  footer,
  children,
}: PropsWithChildren<Omit<SheetProps, 'isVisible'>>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.value}]}));
  useEffect(() => offset.set(withTiming(0, {duration: 180})), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.fill, {minHeight: insets.top + spacing.lg}]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {paddingBottom: Math.max(insets.bottom, spacing.lg)},
            animatedStyle,
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          <FormScrollView bounces={false} contentContainerStyle={styles.content}>
            {!isTitleHidden && (
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
            )}
            {children}
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

function SheetModal(props: PropsWithChildren<Omit<SheetProps, 'isVisible'>>) {
  const [isPresented, setIsPresented] = useState(MODAL_DISMISSAL_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setIsPresented(true), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal
      aria-label={props.title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Modal>
  );
}

/** A modal bottom sheet. Its children mount when it opens. Show one sheet at a time. */
export function Sheet({isVisible, ...props}: PropsWithChildren<SheetProps>) {
  // A link or a notification can push a screen, which the modal would cover.
  const isFocused = useIsFocused();
  return isVisible && isFocused ? <SheetModal {...props} /> : null;
}
