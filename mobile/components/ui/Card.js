import { View } from 'react-native';
import { shared } from '../../styles/shared';
import { Text } from './Text';

export function Card({ title, style, children }) {
  return (
    <View style={[shared.card, shared.stack, style]}>
      {title && (
        <Text role="heading" aria-level={2} bold tone="blue">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
