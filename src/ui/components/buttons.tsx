import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton, TouchableRipple } from 'react-native-paper';
import { colors, MAX_BAR_FONT_SCALE, radii, spacing, TOUCH_TARGET, typography } from '../theme';
import { Icon, type IconName } from './icon';
import { Spinner } from './progress';
import { Text } from './text';

const BUTTON_COLORS = {
  primary: { buttonColor: colors.accent, textColor: colors.onAccent },
  secondary: { buttonColor: colors.raised, textColor: colors.text },
  destructive: { buttonColor: colors.danger, textColor: colors.onAccent },
};

interface ActionProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends ActionProps {
  kind?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, kind = 'primary', icon, isBusy, onPress, disabled, style }: ButtonProps) {
  const renderIcon = ({ color }: { color: string }) =>
    icon && !isBusy ? <Icon name={icon} size={20} color={color} /> : <Spinner color={color} />;
  return (
    <PaperButton
      mode="contained"
      {...BUTTON_COLORS[kind]}
      accessibilityLabel={label}
      icon={icon || isBusy ? renderIcon : undefined}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.buttonContent}
      labelStyle={typography.strong}
    >
      {label}
    </PaperButton>
  );
}

/** `label` is for screen readers only. */
export function IconButton({
  icon,
  label,
  color = colors.text,
  style,
  ...props
}: ActionProps & { icon: IconName; color?: string }) {
  return (
    <PaperIconButton
      icon={icon}
      size={22}
      iconColor={color}
      accessibilityLabel={label}
      style={[styles.iconButton, style]}
      {...props}
    />
  );
}

/** An icon above a short label. */
export function ToolButton({ icon, label, style, ...props }: ActionProps & { icon: IconName }) {
  const color = props.disabled ? 'textDisabled' : 'text';
  return (
    <TouchableRipple role="button" aria-label={label} borderless style={[styles.tool, style]} {...props}>
      <View style={styles.toolContent}>
        <Icon name={icon} size={20} color={colors[color]} />
        <Text variant="tag" color={color} constrained numberOfLines={1}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  buttonContent: { minHeight: 52 },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radii.pill },
  tool: { minWidth: 72, borderRadius: radii.control, backgroundColor: colors.surface },
  toolContent: { alignItems: 'center', padding: spacing.sm, gap: 2 },
});
