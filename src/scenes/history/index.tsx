import {View} from 'react-native';
import {TabHeader} from 'components/Header';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {useTranslation} from 'i18n';
import {GameList} from './GameList';
import {StatsOverview} from './StatsOverview';
import {useStyles} from './styles';
import {useHistoryViewModel} from './useHistoryViewModel';

export function HistoryScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useHistoryViewModel();
  const isStats = viewModel.segment === 'stats';
  return (
    <Screen
      isScrollable={isStats}
      onRefresh={viewModel.refresh}
      header={
        <>
          <TabHeader title={t('common.tabs.History')} />
          <View style={styles.segments}>
            <SegmentedControl
              options={[
                {value: 'games', label: t('history.segments.games')},
                {value: 'stats', label: t('history.segments.stats')},
              ]}
              value={viewModel.segment}
              onChange={viewModel.selectSegment}
            />
          </View>
        </>
      }>
      {isStats ? <StatsOverview viewModel={viewModel} /> : <GameList viewModel={viewModel} />}
    </Screen>
  );
}
