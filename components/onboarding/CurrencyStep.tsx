import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { listCurrencyOptions } from '@/components/ledger/currencyOptions';
import { SearchableOptionList } from '@/components/ui/fields/SearchableOptionList';
import { Headline } from '@/components/ui/text/Headline';
import { SPACING } from '@/constants/layout';
import { useState } from 'react';

type Props = { currency: string; onChange: (currency: string) => void };

export function CurrencyStep({ currency, onChange }: Props) {
  // The order is fixed at mount, so that choosing a row does not move it.
  const [options] = useState(() => listCurrencyOptions(currency));
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.headline}>
          <Headline
            firstLine="Choose your"
            secondLine="currency."
            description="All your accounts will use it."
          />
        </View>
      )}
      <SearchableOptionList
        searchPlaceholder="Search currency or country"
        options={options}
        value={currency}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
