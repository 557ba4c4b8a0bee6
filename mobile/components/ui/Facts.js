import { StyleSheet, View } from 'react-native';
import { call } from '../../device/otherApps';
import { shared } from '../../styles/shared';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** Label left, value right. A value too long for that moves under its label. */
export function Facts({ facts }) {
  return facts.map(({ label, value, phone }) => (
    <View key={label} style={shared.stack}>
      <View style={shared.spread}>
        <Text tone="muted" style={styles.text}>
          {label}
        </Text>
        <Text selectable style={styles.text}>
          {value}
        </Text>
      </View>
      {phone && (
        <Button
          icon="call"
          label={phone}
          aria-label={`Call ${label}: ${phone}`}
          onPress={() => call(phone)}
        />
      )}
    </View>
  ));
}

/** Shows nothing when there are no facts. */
export function FactCard({ title, facts, children }) {
  if (facts.length === 0) return null;
  return (
    <Card title={title}>
      <Facts facts={facts} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
