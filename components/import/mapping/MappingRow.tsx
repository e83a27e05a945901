import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import type { OptionListProps } from '@/components/ui/fields/OptionList';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';

type Props<Value> = OptionListProps<Value> & {
  label: string;
  sheetTitle: string;
  /** A value from the file. */
  sample?: string;
};

const LABEL_WIDTH = 72;

/** A compact row that shows one choice and opens its options. */
export function MappingRow<Value>({ label, sheetTitle, sample, ...listProps }: Props<Value>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    listProps.options.find(({ value }) => value === listProps.value)?.label ?? 'Choose';

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText}`}
        onPress={openSheet}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Text variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <View style={styles.texts}>
          <Text
            variant="row"
            color={listProps.value === null ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText}
          </Text>
          {sample !== undefined && (
            <Text variant="label" color="textMuted" numberOfLines={1} style={styles.value}>
              {sample}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Pressable>
      {isOpen && <OptionSheet title={sheetTitle} onClose={() => setIsOpen(false)} {...listProps} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SIZES.rowPaddingHorizontal,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  label: { minWidth: LABEL_WIDTH, flexShrink: 0 },
  value: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
