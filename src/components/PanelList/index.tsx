import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {RefreshControl, View} from 'react-native';
import {Divider} from 'components/Card';
import {useBottomPadding} from 'components/Screen';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useStyles} from './styles';

interface PanelListProps<Item> {
  items: Item[];
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A `ListCard` for any number of rows. It fills a `Screen` that is not scrollable. */
export function PanelList<Item extends {id: string}>({
  items,
  renderRow,
  header,
  footer,
  onRefresh,
}: PanelListProps<Item>) {
  const styles = useStyles();
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      contentContainerStyle={{...styles.content, paddingBottom}}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    />
  );
}
