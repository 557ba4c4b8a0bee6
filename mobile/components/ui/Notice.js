import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/shared';
import { radius, space, tint } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  blue: 'information-circle',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

/** Shows nothing when there is no message. Children are its buttons. */
export function Notice({ tone = 'blue', icon = ICONS[tone], title, message, children }) {
  if (!message) return null;
  return (
    <View style={[shared.stack, styles.notice, { backgroundColor: tint[tone] }]}>
      <View role={tone === 'red' ? 'alert' : undefined} style={[shared.row, styles.words]}>
        <Icon name={icon} tone={tone} />
        <View style={[shared.fill, shared.tightStack]}>
          {title && (
            <Text bold tone={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </View>
      </View>
      {children && <View style={shared.wrap}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  words: { alignItems: 'flex-start' },
});
