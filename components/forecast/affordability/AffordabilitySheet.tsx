import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/ui/fields/DateField';
import { FormAmountField } from '@/components/ui/fields/FormFields';
import { Card } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/layout/Notice';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { assessAffordability, simulatePurchase } from '@/lib/domain/forecast/affordability';
import { findAccountForecast, scopeForecast, type Forecast } from '@/lib/domain/forecast/forecast';
import { FORECAST_MONTH_COUNT, getForecastRange } from '@/lib/domain/forecast/projection';
import { createPurchaseSchema } from '@/lib/domain/forecast/purchaseSchema';
import { AccountChips } from '../AccountChips';
import { ChartCaption } from '../chart/ChartCaption';
import { ForecastChart } from '../chart/ForecastChart';
import { AffordabilityAnswer } from './AffordabilityAnswer';

type Props = { forecast: Forecast; initialAccountId: string | undefined; onClose: () => void };

const SHORT_RANGE_MONTH_COUNT = 3;

export function AffordabilitySheet({ forecast, initialAccountId, onClose }: Props) {
  const { today, accounts } = forecast;
  const { amountNotation } = useFormatters();
  const hasLargeText = useHasLargeText();
  const [accountId, setAccountId] = useState(initialAccountId);
  const schema = createPurchaseSchema(amountNotation, today);
  const { control } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', date: today },
    mode: 'onChange',
  });
  const dateController = useController({ control, name: 'date' });
  const purchase = schema.safeParse(useWatch({ control })).data;

  const baseline = findAccountForecast(accounts, accountId);
  const simulated = purchase ? simulatePurchase(baseline, purchase) : baseline;
  const affordability = purchase && assessAffordability(baseline, purchase);
  // The range of the chart must include `decisiveDay`.
  const fitsShortRange =
    (affordability?.decisiveDay.date ?? today) <=
    getForecastRange(today, SHORT_RANGE_MONTH_COUNT).endDate;
  // The baseline takes the everyday line's position, so that the chart has one dashed line.
  const simulatedForecast = { ...forecast, accounts: [{ ...simulated, everydayAmount: 0 }] };

  return (
    <ModalSheet title="Can I afford this?" isFullHeight onClose={onClose}>
      <View style={styles.fieldRow}>
        <View style={styles.amountField}>
          <FormAmountField
            control={control}
            name="amount"
            label="Amount"
            enterKeyHint="done"
            autoFocus
          />
        </View>
        <View style={[styles.dateField, hasLargeText && styles.ownLine]}>
          <DateField
            label="Date"
            value={dateController.field.value}
            error={dateController.fieldState.error?.message}
            onChange={dateController.field.onChange}
          />
        </View>
      </View>
      <AccountChips accounts={accounts} selectedId={baseline.account.id} onSelect={setAccountId} />
      <View aria-live="polite" collapsable={false}>
        {affordability ? (
          <AffordabilityAnswer affordability={affordability} account={baseline.account} />
        ) : (
          <Notice
            icon="calculator-outline"
            title="Try an amount and a date"
            message="See what it does to your balance. Nothing is saved."
          />
        )}
      </View>
      <Card>
        <ForecastChart
          forecast={scopeForecast(simulatedForecast, baseline.account.id)}
          accounts={accounts}
          monthCount={fitsShortRange ? SHORT_RANGE_MONTH_COUNT : FORECAST_MONTH_COUNT}
          baseline={purchase && baseline.projection}
        />
        <ChartCaption everydayAmount={baseline.everydayAmount} />
      </Card>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  amountField: { flex: 1 },
  // Not flex, because Yoga adds a flex share to minWidth.
  dateField: { width: '49%', minWidth: 156 },
  ownLine: { width: '100%' },
});
