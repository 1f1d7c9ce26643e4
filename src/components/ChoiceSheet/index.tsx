import {ListCard} from 'components/Card';
import {ChoiceRow} from 'components/ChoiceRow';
import {Sheet} from 'components/Sheet';

interface ChoiceSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: {value: Value; label: string; description?: string}[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
