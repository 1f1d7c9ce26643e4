import {type PropsWithChildren, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {createRequiredContext} from 'hooks/createRequiredContext';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useServices} from 'services';
import {spacing} from 'theme';
import {useStyles} from './styles';

const VISIBLE_MS = 4000;
const APPEARANCES = {
  success: {icon: 'checkmark-circle', color: 'successText', haptic: 'success'},
  error: {icon: 'alert-circle', color: 'primaryText', haptic: 'error'},
  info: {icon: 'information-circle', color: 'highlightText', haptic: 'impact'},
} as const;

type ToastKind = keyof typeof APPEARANCES;
type ShowToast = (message: string, kind?: ToastKind) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
const [HideToastContext, useHideToast] = createRequiredContext<() => void>('HideToastContext');

/** Returns `showToast`, which shows and announces a short result, with a haptic. An open `Sheet` covers it. */
export {useToast};

/** Returns `hideToast`, for a message that is no longer true. */
export {useHideToast};

export function ToastProvider({children}: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {haptics} = useServices();
  const [toast, setToast] = useState<{message: string; kind: ToastKind}>();
  const [showToast] = useState<ShowToast>(() => (message: string, kind: ToastKind = 'success') => {
    haptics.trigger(APPEARANCES[kind].haptic);
    setToast({message, kind});
  });
  const [hideToast] = useState(() => () => setToast(undefined));
  useAnnouncement(toast?.message);
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>{children}</HideToastContext>
      {toast && (
        <View role="status" style={[styles.toast, {top: insets.top + spacing.xs}]}>
          <Icon name={APPEARANCES[toast.kind].icon} color={APPEARANCES[toast.kind].color} />
          <Text variant="bodyStrong" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}
