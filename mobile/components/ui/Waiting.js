import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, space } from '../../styles/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for queries that have no data yet: they are loading, or one has failed. */
export function Waiting({ queries }) {
  const failed = queries.find((query) => !query.data && query.error);
  if (!failed)
    return <ActivityIndicator aria-label="Loading" size="large" color={color.blue} style={styles.spinner} />;
  const { refused, message } = failed.error;
  return (
    <EmptyState
      icon={refused ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={refused ? 'Not available' : 'Could not load'}
      message={message}
    >
      {!refused && <Button label="Try again" onPress={failed.refresh} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
