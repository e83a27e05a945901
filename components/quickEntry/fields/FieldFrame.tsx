import { use, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { FocusedFieldContext } from '@/components/ui/layout/ContentScrollView';

/** Stays scrolled into view while it is active, also when an error increases its height. */
export function FieldFrame({ isActive, ...viewProps }: ViewProps & { isActive: boolean }) {
  const frameRef = useRef<View>(null);
  const revealField = use(FocusedFieldContext);
  useEffect(() => {
    if (isActive) revealField?.(frameRef.current);
  }, [isActive, revealField]);
  return (
    <View
      ref={frameRef}
      collapsable={false}
      onLayout={() => isActive && revealField?.(frameRef.current)}
      {...viewProps}
    />
  );
}
