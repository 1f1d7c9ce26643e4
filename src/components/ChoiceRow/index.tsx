import {Icon} from 'components/Icon';
import {ListRow, type ListRowProps} from 'components/ListRow';

const ICONS = {
  radio: {selected: 'radio-button-on', unselected: 'radio-button-off'},
  checkbox: {selected: 'checkbox', unselected: 'square-outline'},
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'accessory'> {
  role?: keyof typeof ICONS;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceRow({role = 'radio', isSelected, ...rowProps}: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      accessory={
        <Icon
          name={ICONS[role][isSelected ? 'selected' : 'unselected']}
          size={26}
          color={isSelected ? 'primaryText' : 'textMuted'}
        />
      }
    />
  );
}
