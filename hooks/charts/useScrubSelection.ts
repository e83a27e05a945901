import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { playHaptic } from '@/hooks/ui/haptics';

/** A drag scrubs once it moves this far sideways, and scrolls if it moves this far vertically first. */
const DRAG_SLOP = 8;

function findNearestIndex(positions: readonly number[], x: number): number {
  const distances = positions.map((position) => Math.abs(position - x));
  return distances.indexOf(Math.min(...distances));
}

/**
 * Selects one of `positions`, which are horizontal pixel offsets. A drag selects until the finger
 * lifts. A tap selects until the same position is tapped again.
 */
export function useScrubSelection(positions: readonly number[]) {
  const [storedIndex, setStoredIndex] = useState<number>();
  const selectedIndex =
    storedIndex !== undefined && storedIndex < positions.length ? storedIndex : undefined;

  function selectNearest({ x }: { x: number }) {
    const index = findNearestIndex(positions, x);
    if (index !== selectedIndex) playHaptic('selection');
    setStoredIndex(index);
  }

  function toggleNearest({ x }: { x: number }) {
    const isOnSelection =
      selectedIndex !== undefined && Math.abs(positions[selectedIndex] - x) <= DRAG_SLOP;
    if (isOnSelection || findNearestIndex(positions, x) === selectedIndex)
      setStoredIndex(undefined);
    else selectNearest({ x });
  }

  function moveSelection(step: number) {
    setStoredIndex(Math.min(Math.max((selectedIndex ?? 0) + step, 0), positions.length - 1));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(selectNearest)
    .onUpdate(selectNearest)
    .onEnd(() => setStoredIndex(undefined));
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP).onStart(toggleNearest);

  return { selectedIndex, moveSelection, gesture: Gesture.Race(dragGesture, tapGesture) };
}
