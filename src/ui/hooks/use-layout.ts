import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/geometry';
import { WIDE_BREAKPOINT } from '../theme';

/** Small phones, and any phone on its side, are lower than this. */
const SHORT_BREAKPOINT = 700;

export interface WindowLayout extends Size {
  isWide: boolean;
  isShort: boolean;
  /** The picture goes beside the controls, not above them. */
  isSideBySide: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_BREAKPOINT;
  return {
    width,
    height,
    isWide,
    isShort: height < SHORT_BREAKPOINT,
    isSideBySide: isWide || width > height,
  };
}

/** A view's last non-empty size (a covered screen measures as empty), and the `onLayout` that tracks it. */
export function useMeasuredSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
