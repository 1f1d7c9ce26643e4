import {useState} from 'react';
import {OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {useToast} from 'components/Toast';
import type {Schemas} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useDeleteBlockedDates} from 'data/queries/clubs';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {type ClubPageProps, createClubScene} from '../createClubScene';

const MAX_NAMED_COURT_COUNT = 4;

function BlockRow({club, block}: {club: Schemas['Club']; block: Schemas['BlockedDates']}) {
  const {t, formatCourtLabel, formatList} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const deletion = useDeleteBlockedDates(club.id);
  const [isConfirming, setIsConfirming] = useState(false);
  // No-break spaces make a long range wrap between its dates.
  const dates = [...new Set([block.firstDate, block.lastDate])]
    .map(date => formatLocalDate(date, 'short').replace(/ /g, '\u00A0'))
    .join(' – ');

  function formatCourts(courtIds: string[]): string {
    const names = club.courts
      .filter(({id}) => courtIds.includes(id))
      .map(({label}) => formatCourtLabel(label));
    return names.length > MAX_NAMED_COURT_COUNT
      ? t('common.courtCount', {count: names.length})
      : formatList(names);
  }

  const removeLabel = t('club.blocks.remove', {dates});
  return (
    <>
      <ListRow
        icon="lock-closed"
        title={dates}
        subtitle={[
          block.courtIds ? formatCourts(block.courtIds) : t('club.blocks.allCourts'),
          block.reason,
        ]
          .filter(Boolean)
          .join(' · ')}
        accessory={
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={removeLabel}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={removeLabel}
        message={t('club.blocks.removeMessage')}
        confirmLabel={t('club.blocks.removeConfirm')}
        isLoading={deletion.isPending}
        errorMessage={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(block.id, {onSuccess: () => showToast(t('club.saved'))})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function BlockedDatesPage({club, refreshClub}: ClubPageProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      header={<Header title={t('club.blocks.title')} />}
      onRefresh={refreshClub}
      footer={
        <Button
          icon="add"
          label={t('club.blocks.add')}
          onPress={() => navigation.navigate('ClubNewBlock', {clubId: club.id})}
        />
      }>
      <OfflineBanner message={t('club.offline')} />
      {club.blockedDates.length > 0 ? (
        <ListCard>
          {club.blockedDates.map(block => (
            <BlockRow key={block.id} club={club} block={block} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          icon="lock-open"
          title={t('club.blocks.emptyTitle')}
          message={t('club.blocks.emptyMessage')}
        />
      )}
    </Screen>
  );
}

export const ClubBlockedDatesScene = createClubScene(BlockedDatesPage);
