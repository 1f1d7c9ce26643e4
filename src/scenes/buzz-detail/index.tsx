import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {BuzzCard} from 'components/BuzzCard';
import {ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import type {Buzz, Reply} from 'data/queries/inbox';
import {useTranslation} from 'i18n';
import {useBuzzDetailViewModel} from './useBuzzDetailViewModel';

function ReplySection({buzz, reply}: {buzz: Buzz; reply: Reply | null}) {
  const {t} = useTranslation();
  const players = buzz.recipients.filter(recipient => recipient.reply === reply);
  return players.length === 0 ? null : (
    <>
      <SectionHeader title={`${t(`buzz.replySections.${reply ?? 'none'}`)} · ${players.length}`} />
      <ListCard>
        {players.map(({id, displayName}) => (
          <ListRow key={id} leading={<Avatar name={displayName} />} title={displayName} />
        ))}
      </ListCard>
    </>
  );
}

export function BuzzDetailScene() {
  const {t} = useTranslation();
  const {query, isMissing, repeatBuzz, buzzSender, openLocation} = useBuzzDetailViewModel();
  return (
    <Screen
      header={<Header title={t('common.tabs.Buzz')} />}
      footer={
        query.data &&
        (query.data.isOwn ? (
          <Button icon="repeat" label={t('buzz.again')} onPress={repeatBuzz} />
        ) : (
          <Button
            variant="secondary"
            icon="notifications"
            label={t('buzz.back')}
            onPress={buzzSender}
          />
        ))
      }
      onRefresh={query.refetch}>
      {isMissing ? (
        <EmptyState
          icon="notifications-off"
          title={t('buzz.missing.title')}
          message={t('buzz.missing.message')}
        />
      ) : (
        <QueryState query={query}>
          {buzz => (
            <>
              <BuzzCard areRepliesHidden buzz={buzz}>
                {openLocation && (
                  <Button
                    isCompact
                    variant="secondary"
                    icon="location"
                    label={t('buzz.openLocation')}
                    onPress={openLocation}
                  />
                )}
              </BuzzCard>
              <ReplySection buzz={buzz} reply="join" />
              <ReplySection buzz={buzz} reply="cant" />
              <ReplySection buzz={buzz} reply={null} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
