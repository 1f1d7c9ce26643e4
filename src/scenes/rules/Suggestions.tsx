import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {useStyles} from './styles';

/** The most common disputes, each one tap from its ruling. */
export function Suggestions({
  queries,
  onSelect,
}: {
  queries: string[];
  onSelect(query: string): void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.suggestions}>
      {queries.map(query => (
        <Chip key={query} label={query} onPress={() => onSelect(query)} />
      ))}
    </View>
  );
}
