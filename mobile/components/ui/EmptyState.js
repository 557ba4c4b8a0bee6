import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, tone = 'muted', title, message, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone={tone} size="largeIcon" />
      <Text role="heading" aria-level={2} size="title" bold center style={styles.words}>
        {title}
      </Text>
      {message && (
        <Text tone="muted" center style={styles.words}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg, paddingHorizontal: space.md },
  words: { maxWidth: '100%' },
});
