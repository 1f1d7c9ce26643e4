import {useState} from 'react';
import {View} from 'react-native';
import {Banner, ErrorBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {type Buzz, type Reply, useReplyToBuzz} from 'data/queries/inbox';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useStyles} from './styles';

const REPLY_APPEARANCES = {
  join: {tone: 'success', icon: 'checkmark-circle'},
  cant: {tone: 'neutral', icon: 'close-circle'},
} as const;

export function ReplyControls({buzz: {id, ownReply}, isPast}: {buzz: Buzz; isPast: boolean}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {haptics} = useServices();
  const getErrorMessage = useErrorMessage();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const [isChanging, setIsChanging] = useState(false);
  const mutation = useReplyToBuzz(id);
  useAnnouncement(mutation.isSuccess ? t(`buzz.ownReply.${mutation.variables}`) : undefined);

  function sendReply(reply: Reply) {
    haptics.trigger('selection');
    mutation.mutate(reply, {onSuccess: () => setIsChanging(false)});
  }

  if (isPast) {
    return (
      ownReply && (
        <Banner
          {...REPLY_APPEARANCES[ownReply]}
          tone="neutral"
          message={t(`buzz.pastReply.${ownReply}`)}
        />
      )
    );
  }
  if (ownReply && !isChanging) {
    return (
      <Banner
        {...REPLY_APPEARANCES[ownReply]}
        message={t(`buzz.ownReply.${ownReply}`)}
        action={{label: t('buzz.changeReply'), onPress: () => setIsChanging(true)}}
      />
    );
  }
  return (
    <>
      <ErrorBanner message={mutation.error ? getErrorMessage(mutation.error) : undefined} />
      <View style={isLargeText ? styles.buttonColumn : styles.buttonRow}>
        {(['join', 'cant'] as const).map(reply => (
          <Button
            key={reply}
            isCompact
            variant={reply === 'join' ? 'primary' : 'secondary'}
            label={t(`buzz.reply.${reply}`)}
            isDisabled={!isOnline || (mutation.isPending && mutation.variables !== reply)}
            isLoading={mutation.isPending && mutation.variables === reply}
            style={!isLargeText && styles.fill}
            onPress={() => sendReply(reply)}
          />
        ))}
      </View>
    </>
  );
}
