import { useState } from 'react';
import { View } from 'react-native';
import { getCategoryIconName } from '@/components/ledger/categoryDisplay';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { PickerField } from '@/components/ui/fields/PickerField';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { Icon } from '@/components/ui/text/Icon';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { playHaptic } from '@/hooks/ui/haptics';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { splitIntoChunks } from '@/lib/domain/collections';
import { CATEGORY_ICONS, type CategoryIcon } from '@/lib/domain/ledger/category';

type Props = { value: CategoryIcon; onChange: (icon: CategoryIcon) => void };

const COLUMN_COUNT = 6;

// prettier-ignore
const ICON_LABELS: Record<CategoryIcon, string> = {
  pricetag: 'Tag', home: 'House', basket: 'Basket', flash: 'Power', water: 'Water', wifi: 'Wi-Fi',
  'phone-portrait': 'Phone', car: 'Car', bus: 'Bus', bicycle: 'Bicycle', medkit: 'First aid',
  'shield-checkmark': 'Shield', school: 'School', people: 'Family', paw: 'Pets', construct: 'Tools',
  restaurant: 'Restaurant', cafe: 'Coffee', wine: 'Wine', shirt: 'Clothes', 'bag-handle': 'Bag',
  cut: 'Scissors', film: 'Film', tv: 'TV', 'musical-notes': 'Music', 'game-controller': 'Games',
  book: 'Book', barbell: 'Fitness', airplane: 'Airplane', gift: 'Gift', heart: 'Heart',
  umbrella: 'Umbrella', leaf: 'Leaf', 'trending-up': 'Growth', card: 'Card', receipt: 'Receipt',
};

export function IconField({ value, onChange }: Props) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function chooseIcon(icon: CategoryIcon) {
    playHaptic('selection');
    setIsOpen(false);
    onChange(icon);
  }

  function renderIcon(icon: CategoryIcon) {
    const isSelected = icon === value;
    return (
      <ScalePressable
        key={icon}
        role="radio"
        aria-label={ICON_LABELS[icon]}
        aria-checked={isSelected}
        onPress={() => chooseIcon(icon)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <Icon
          name={getCategoryIconName(icon)}
          size={22}
          color={isSelected ? 'textInverted' : 'textSecondary'}
        />
      </ScalePressable>
    );
  }

  return (
    <>
      <PickerField
        label="Icon"
        valueText={ICON_LABELS[value]}
        placeholder="Choose"
        leadingIcon={getCategoryIconName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title="Icon" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" style={styles.grid}>
            {splitIntoChunks(CATEGORY_ICONS, COLUMN_COUNT).map((icons) => (
              <View key={icons[0]} style={styles.row}>
                {icons.map(renderIcon)}
              </View>
            ))}
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  selectedCell: { backgroundColor: colors.text },
}));
