import { View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/ui/useTheme';

type Props = {
  /** A closed row keeps only the width, so it renders faster and screen readers skip the buttons. */
  isOpen: boolean;
  onEdit: () => void;
  onDelete: () => void;
};

const BUTTON_WIDTH = 78;

export function SwipeActions({ isOpen, onEdit, onDelete }: Props) {
  const styles = useStyles();
  if (!isOpen) return <View style={styles.actions} />;
  return (
    <View style={styles.actions}>
      <ScalePressable
        aria-label="Edit"
        onPress={() => onEdit()}
        style={[styles.button, styles.edit]}
      >
        <Icon name="create-outline" color="text" />
        <Text variant="chip" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
          Edit
        </Text>
      </ScalePressable>
      <ScalePressable
        aria-label="Delete"
        onPress={() => onDelete()}
        style={[styles.button, styles.delete]}
      >
        <Icon name="trash-outline" color="onDestructiveButton" />
        <Text
          variant="chip"
          color="onDestructiveButton"
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        >
          Delete
        </Text>
      </ScalePressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { width: 2 * BUTTON_WIDTH, flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  edit: { backgroundColor: colors.controlOnCard },
  delete: { backgroundColor: colors.destructiveButton },
}));
