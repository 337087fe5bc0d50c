import { useEffect, useEffectEvent, useRef, type KeyboardEvent } from 'react';
import { radii } from '../theme';
import type { ViewCommand } from './use-viewport';
import type { ViewportInputProps } from './viewport-input';

const KEY_COMMANDS: Record<string, ViewCommand> = {
  '+': 'zoomIn',
  '=': 'zoomIn',
  '-': 'zoomOut',
  '0': 'reset',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

/** Wheel distance that doubles the zoom. A trackpad pinch arrives as small deltas with `ctrlKey` set. */
const DOUBLING_DELTA = { wheel: 300, pinch: 70 };

/** Covers the stage, and offers its gestures by wheel and keyboard. */
export function ViewportInput({ viewport, label }: ViewportInputProps) {
  const elementRef = useRef<HTMLDivElement>(null);

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const doublingDelta = event.ctrlKey ? DOUBLING_DELTA.pinch : DOUBLING_DELTA.wheel;
    viewport.zoomBy(2 ** (-event.deltaY / doublingDelta), { x: event.offsetX, y: event.offsetY });
  });

  // React's onWheel is passive, so it could not stop the page from zooming.
  useEffect(() => {
    const controller = new AbortController();
    elementRef.current?.addEventListener('wheel', (event) => handleWheel(event), {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  function handleKeyDown(event: KeyboardEvent): void {
    const command = KEY_COMMANDS[event.key];
    if (!command || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    viewport.runCommand(command);
  }

  return (
    <div
      ref={elementRef}
      role="application"
      aria-label={`${label}. Arrow keys move it, plus and minus zoom, and 0 resets.`}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      style={{ position: 'absolute', inset: 0, borderRadius: radii.card, cursor: 'grab' }}
    />
  );
}
