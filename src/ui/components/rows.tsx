import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { getSwitchAppearance } from '../platform/control-props';
import { colors, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface RowText {
  title: string;
  detail?: string;
}

/** A title and its detail, between an optional icon and a trailing control. */
export function Row({ icon, title, detail, children }: RowText & { icon?: IconName; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={24} color={colors.accent} />}
      <View style={styles.flexible}>
        <Text variant="strong">{title}</Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends RowText {
  icon: IconName;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function LinkRow({ onPress, style, ...row }: LinkRowProps) {
  return (
    <TouchableRipple role="button" aria-label={row.title} borderless onPress={onPress} style={style}>
      <Row {...row}>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Row>
    </TouchableRipple>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...text
}: RowText & { value: boolean; onChange(value: boolean): void }) {
  return (
    <View style={styles.switchRow}>
      {/* Extends the touch target. Keyboards and screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.flexible, pressed && styles.pressed]}
      >
        <Row {...text} />
      </Pressable>
      <Switch
        accessibilityLabel={text.title}
        value={value}
        onValueChange={onChange}
        {...getSwitchAppearance(value)}
      />
    </View>
  );
}

/** A control under its title. `status` is shown opposite the title. */
export function ControlRow({
  title,
  status,
  children,
}: {
  title: string;
  status: ReactNode;
  children: ReactNode;
}) {
  return (
    <View style={styles.controlRow}>
      <View style={styles.controlHeader}>
        <Text variant="strong" style={styles.controlTitle}>
          {title}
        </Text>
        {typeof status === 'string' ? (
          <Text variant="caption" color="textMuted">
            {status}
          </Text>
        ) : (
          status
        )}
      </View>
      {children}
    </View>
  );
}

const rowPadding = { paddingHorizontal: spacing.lg, paddingVertical: spacing.md };

const styles = StyleSheet.create({
  row: { ...rowPadding, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 56 },
  flexible: { flex: 1 },
  pressed: { opacity: 0.6 },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  controlRow: { ...rowPadding, gap: spacing.sm },
  controlHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  controlTitle: { flexGrow: 1 },
});
