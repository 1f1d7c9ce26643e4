import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {ListSkeleton} from 'components/Skeleton';
import {useTranslation} from 'i18n';
import {useCourtCodeViewModel} from './useCourtCodeViewModel';

export function CourtCodeScene() {
  const {t} = useTranslation();
  const {query, isUnknown, linkSticker, openScanner} = useCourtCodeViewModel();
  return (
    <Screen header={<Header title={t('games.play.codeLabel')} />}>
      {isUnknown ? (
        <EmptyState
          icon="help"
          title={t('games.courtCode.unknownTitle')}
          message={t('games.courtCode.unknown')}
          action={{label: t('games.courtCode.tryAnother'), icon: 'scan', onPress: openScanner}}
        />
      ) : (
        <QueryState query={query}>
          {sticker =>
            sticker.court ? (
              <ListSkeleton />
            ) : (
              <EmptyState
                icon="link"
                title={t('games.courtCode.unlinkedTitle')}
                message={t('games.courtCode.unlinked')}
                action={{
                  label: t('games.courtCode.link'),
                  icon: 'link',
                  onPress: () => linkSticker(sticker.code),
                }}
              />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
