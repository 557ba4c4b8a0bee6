import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/shared';
import { radius, space, tint } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, tone = 'muted' }) {
  return (
    <View style={[shared.row, styles.tag, { backgroundColor: tint[tone] }]}>
      {icon && <Icon name={icon} tone={tone} size="smallIcon" />}
      <Text size="small" bold tone={tone} style={shared.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
});
