import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/shared';
import { color, space } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row that opens something. It is a card of its own, unless it is `bare` inside another. */
export function ListRow({ icon, tone = 'blue', title, bold = true, detail, bare, children, ...props }) {
  return (
    <Touchable style={[shared.row, bare ? styles.bare : shared.card]} {...props}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={[shared.fill, shared.stack]}>
        <View style={shared.tightStack}>
          <Text bold={bold}>{title}</Text>
          {detail ? (
            <Text size="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      <Icon name="chevron-forward" tone="muted" size="smallIcon" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bare: { paddingTop: space.sm, borderTopWidth: 1, borderColor: color.divider },
});
