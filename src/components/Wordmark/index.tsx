import {Text} from 'components/Text';

export function Wordmark() {
  return (
    <Text role="heading" aria-label="Carreau" variant="display">
      Carreau
      <Text variant="display" color="primaryText">
        .
      </Text>
    </Text>
  );
}
