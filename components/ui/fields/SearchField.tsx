import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '@/constants/layout';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../text/Icon';
import { useInputStyles } from './Field';
import { TextInput } from './TextInput';

type Props = { placeholder: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ placeholder, value, onChangeText }: Props) {
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: SIZES.touchTarget, paddingRight: 0, borderRadius: RADII.card },
});
