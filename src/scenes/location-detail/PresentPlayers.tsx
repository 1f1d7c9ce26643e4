import {Avatar, AvatarStack} from 'components/Avatar';
import {ListCard} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import type {Schemas} from 'data/api';
import {useCurrentUser} from 'data/queries/currentUser';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {shortenName} from 'i18n/shortenName';
import type {LocationDetailViewModel} from './useLocationDetailViewModel';

const NAMED_COUNT = 3;

export function PresentPlayers({
  location: {checkIns, checkInCount},
  viewModel,
}: {
  location: Schemas['Location'];
  viewModel: LocationDetailViewModel;
}) {
  const {t, formatList, formatTime} = useTranslation();
  const user = useCurrentUser();
  const isLargeText = useIsLargeText();
  if (checkInCount === 0) {
    return (
      <ListCard>
        <ListRow
          icon="people"
          title={t('location.nobodyHere')}
          subtitle={t('location.nobodyHereHint')}
        />
      </ListCard>
    );
  }

  const players = checkIns
    .map(checkIn => ({...checkIn, isOwn: checkIn.userId === user.id}))
    .sort((left, right) => Number(right.isOwn) - Number(left.isOwn));
  const names = players.map(player => player.displayName);
  const firstNames = players
    .slice(0, NAMED_COUNT)
    .map(({isOwn, displayName}) =>
      isOwn ? t('common.you') : shortenName(displayName ?? '', names),
    );
  const unnamedCount = checkInCount - firstNames.length;
  const hiddenCount = checkInCount - players.length;
  const title = t('location.hereNow', {count: checkInCount});
  const avatarNames = Array.from(
    {length: Math.min(checkInCount, NAMED_COUNT)},
    (_, index) => players[index]?.displayName ?? null,
  );

  return (
    <>
      <ListCard>
        <ListRow
          leading={!isLargeText && <AvatarStack names={avatarNames} />}
          title={title}
          subtitle={
            players.length === 0
              ? t('location.friendsOnly')
              : formatList(
                  unnamedCount > 0
                    ? [...firstNames, t('location.otherPlayers', {count: unnamedCount})]
                    : firstNames,
                )
          }
          onPress={players.length > 0 ? () => viewModel.openSheet('players') : undefined}
        />
      </ListCard>
      <Sheet
        isVisible={viewModel.visibleSheet === 'players'}
        title={title}
        onClose={viewModel.closeSheet}>
        <ListCard>
          {players.map(({userId, displayName, isOwn, at}) => (
            <ListRow
              key={userId}
              leading={<Avatar name={displayName} />}
              title={isOwn ? t('common.you') : (displayName ?? '')}
              subtitle={t('location.since', {time: formatTime(at)})}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow
              leading={<Avatar name={null} />}
              title={t('location.otherPlayers', {count: hiddenCount})}
              subtitle={t('location.friendsOnly')}
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}
