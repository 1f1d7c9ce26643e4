import {Button, type ButtonProps} from 'components/Button';
import {useFriends} from 'data/queries/friends';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

/** Shares a link that opens the signed-in player's page, where a friend request takes one tap. */
export function InviteButton({variant = 'secondary'}: Pick<ButtonProps, 'variant'>) {
  const {t} = useTranslation();
  const {share, crashReporter} = useServices();
  const url = useFriends().data?.invitationUrl;
  return (
    <Button
      variant={variant}
      icon="share-outline"
      label={t('friends.invite')}
      isDisabled={!url}
      onPress={() =>
        url && share.shareText(t('friends.invitation', {url})).catch(crashReporter.recordError)
      }
    />
  );
}
