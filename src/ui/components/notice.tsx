import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ErrorCode } from '../../domain/errors';
import { useServices } from '../hooks/use-services';
import { ERROR_MESSAGES, type Message } from '../text/messages';
import { colors, radii, spacing } from '../theme';
import { Button } from './buttons';
import { useShowError } from './error-toast';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: 'information-outline', color: colors.textMuted, backgroundColor: colors.raised },
  warning: { icon: 'alert-outline', color: colors.accent, backgroundColor: colors.accentWash },
  error: { icon: 'alert-circle-outline', color: colors.danger, backgroundColor: colors.dangerWash },
  success: { icon: 'check-circle', color: colors.success, backgroundColor: colors.successWash },
} as const;

interface NoticeProps extends Message {
  tone: keyof typeof TONES;
  icon?: IconName;
  /** An action under the text. */
  children?: ReactNode;
}

/** An inline message, which screen readers announce when it appears. */
export function Notice({ tone, icon, title, detail, children }: NoticeProps) {
  const { color, backgroundColor } = TONES[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
        <View style={styles.text}>
          <Text variant="label" constrained>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" constrained>
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** The message for `code`, with a way to the system's settings if a permission is missing. */
export function ErrorNotice({ code }: { code: ErrorCode }) {
  const services = useServices();
  const showError = useShowError();
  return (
    <Notice tone="error" {...ERROR_MESSAGES[code]}>
      {(code === 'importPermissionDenied' || code === 'savePermissionDenied') && (
        <Button
          kind="secondary"
          label="Open Settings"
          onPress={() => services.openSystemSettings().catch(showError)}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.md, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  action: { backgroundColor: colors.pressed },
});
