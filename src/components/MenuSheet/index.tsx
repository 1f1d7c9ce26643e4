import {ListCard} from 'components/Card';
import type {IconName} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {MODAL_DISMISSAL_MS, Sheet} from 'components/Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  /** A false entry is skipped, for conditional items. */
  items: (MenuItem | false)[];
  onClose(): void;
}

/** Closes before it runs the chosen item, which may present the share sheet or another modal. */
export function MenuSheet({isVisible, title, items, onClose}: MenuSheetProps) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ListCard>
        {items.map(
          item =>
            item && (
              <ListRow
                key={item.label}
                icon={item.icon}
                title={item.label}
                titleColor={item.isDestructive ? 'primaryText' : 'text'}
                isDisabled={item.isDisabled}
                accessory={null}
                onPress={() => {
                  onClose();
                  setTimeout(item.onPress, MODAL_DISMISSAL_MS);
                }}
              />
            ),
        )}
      </ListCard>
    </Sheet>
  );
}
