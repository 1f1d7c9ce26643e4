import {ConfirmSheet} from 'components/ConfirmSheet';
import {useToast} from 'components/Toast';
import {useLiveGameStore} from 'data/realtime/liveGame';
import {useTranslation} from 'i18n';

export function AbandonGameSheet({isVisible, onClose}: {isVisible: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const store = useLiveGameStore();
  const showToast = useToast();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('games.abandon.title')}
      message={t('games.abandon.message')}
      confirmLabel={t('games.abandon.action')}
      cancelLabel={t('games.abandon.cancel')}
      onConfirm={() => {
        onClose();
        store.abandonGame().catch(() => showToast(t('games.live.saveFailed'), 'error'));
      }}
      onClose={onClose}
    />
  );
}
