import { StyleSheet, View } from 'react-native';
import type { ViewCommand, Viewport } from './use-viewport';

export interface ViewportInputProps {
  viewport: Viewport;
  label: string;
}

const ACTIONS: { name: ViewCommand; label: string }[] = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
  { name: 'left', label: 'Look left' },
  { name: 'right', label: 'Look right' },
  { name: 'up', label: 'Look up' },
  { name: 'down', label: 'Look down' },
  { name: 'reset', label: 'Show the whole picture' },
];

/** Covers the stage, and offers its gestures as screen reader actions. */
export function ViewportInput({ viewport, label }: ViewportInputProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => viewport.runCommand(nativeEvent.actionName as ViewCommand)}
      style={StyleSheet.absoluteFill}
    />
  );
}
