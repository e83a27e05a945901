import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useFormatters } from '@/hooks/app/useFormatters';
import { playHaptic } from '@/hooks/ui/haptics';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { applyKeypadEdit } from '@/lib/domain/money/typedAmount';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { ScalePressable } from './ScalePressable';

type Props = {
  /** The unsigned text typed so far. */
  text: string;
  onChangeText: (text: string) => void;
  onToggleSign: () => void;
  onNext: () => void;
  onSubmit: () => void;
  submitLabel: string;
};

type KeyProps = {
  label: string;
  /** Without it the key shows the backspace icon. */
  text?: string;
  variant?: 'standard' | 'inverted' | 'primary';
  onPress: () => void;
};

const MIN_TALL_KEY_WINDOW_HEIGHT = 700;
const KEY_TEXT_COLORS = {
  standard: 'text',
  inverted: 'textInverted',
  primary: 'onPrimaryButton',
} satisfies Record<string, ColorName>;

const KeyButton = memo(function KeyButton({
  label,
  text,
  variant = 'standard',
  onPress,
}: KeyProps) {
  const styles = useStyles();
  const hasShortKeys = useWindowDimensions().height < MIN_TALL_KEY_WINDOW_HEIGHT;
  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.key, styles[variant], hasShortKeys && styles.shortKey]}
    >
      {text === undefined ? (
        <Icon name="backspace-outline" size={24} color="text" />
      ) : (
        <Text
          variant={variant === 'standard' ? 'sheetTitle' : 'button'}
          color={KEY_TEXT_COLORS[variant]}
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
          selectable={false}
        >
          {text}
        </Text>
      )}
    </ScalePressable>
  );
});

/** Keeps a keystroke from rendering all sixteen animated buttons. */
function KeypadKey({ onPress, ...keyProps }: KeyProps) {
  return <KeyButton {...keyProps} onPress={useStableCallback(onPress)} />;
}

export function AmountKeypad({
  text,
  onChangeText,
  onToggleSign,
  onNext,
  onSubmit,
  submitLabel,
}: Props) {
  const styles = useStyles();
  const { amountNotation } = useFormatters();

  function editText(nextText: string) {
    playHaptic('selection');
    onChangeText(applyKeypadEdit(text, nextText, amountNotation));
  }

  function renderCharacterKey(characters: string, label = characters) {
    return (
      <KeypadKey label={label} text={characters} onPress={() => editText(text + characters)} />
    );
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.row}>
        {renderCharacterKey('1')}
        {renderCharacterKey('2')}
        {renderCharacterKey('3')}
        <KeypadKey label="Delete digit" onPress={() => editText(text.slice(0, -1))} />
      </View>
      <View style={styles.row}>
        {renderCharacterKey('4')}
        {renderCharacterKey('5')}
        {renderCharacterKey('6')}
        <KeypadKey label="Switch sign" text="+/−" onPress={onToggleSign} />
      </View>
      <View style={styles.row}>
        {renderCharacterKey('7')}
        {renderCharacterKey('8')}
        {renderCharacterKey('9')}
        <KeypadKey label="Next" text="Next" variant="inverted" onPress={onNext} />
      </View>
      <View style={styles.row}>
        {amountNotation.minorUnitDigits > 0
          ? renderCharacterKey(amountNotation.decimalSeparator, 'Decimal point')
          : renderCharacterKey('000')}
        {renderCharacterKey('0')}
        {renderCharacterKey('00')}
        <KeypadKey label={submitLabel} text={submitLabel} variant="primary" onPress={onSubmit} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    height: SIZES.key,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  shortKey: { height: SIZES.touchTarget },
  standard: {
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  inverted: { backgroundColor: colors.text },
  primary: { backgroundColor: colors.primaryButton },
}));
