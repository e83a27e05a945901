import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Headline } from '@/components/ui/text/Headline';
import { SPACING } from '@/constants/layout';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';
import type { CsvFileError } from '@/lib/domain/csv/csvFile';
import { StepScreen } from './StepScreen';

type Props = { flow: ImportFlow; profiles: readonly BankProfile[]; error?: CsvFileError };

const ERROR_TEXTS: Record<CsvFileError, { title: string; message: string }> = {
  fileTooLarge: {
    title: 'That file is over 5 MB',
    message: 'Download a shorter date range from your bank, and import one part at a time.',
  },
  pdf: {
    title: 'That file is a PDF',
    message: 'Download the CSV version of this statement from your bank.',
  },
  spreadsheet: {
    title: 'That file is a spreadsheet',
    message: 'Download the CSV version from your bank, or save the spreadsheet as CSV.',
  },
  noTransactions: {
    title: 'No transactions found',
    message: 'Check that it’s your bank’s CSV file and that its dates have some activity.',
  },
};

const INSTRUCTIONS = [
  {
    icon: 'download-outline',
    title: 'Download a CSV file',
    subtitle: 'Look for “Export” or “Download” in your bank’s app or website.',
  },
  {
    icon: 'grid-outline',
    title: 'Check the columns once',
    subtitle: 'They’re filled in for you and remembered for next time.',
  },
  {
    icon: 'checkmark-done-outline',
    title: 'Nothing counts twice',
    subtitle: 'Rows you already imported or typed are recognized.',
  },
] as const;

function Introduction({ profiles }: Pick<Props, 'profiles'>) {
  return (
    <View style={styles.introduction}>
      <Headline
        firstLine="Any bank."
        secondLine="No password."
        description="Your statement is read on this phone and goes nowhere else."
      />
      {profiles.length === 0 ? (
        <RowGroup>
          {INSTRUCTIONS.map(({ icon, ...texts }) => (
            <Row key={icon} icon={icon} iconTone="positive" {...texts} />
          ))}
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="business-outline"
            title="Saved banks"
            subtitle={profiles.map(({ name }) => name).join(', ')}
            hasChevron
            onPress={() => router.navigate('/banks')}
          />
          <Row
            icon="time-outline"
            title="Import history"
            subtitle="See or undo past imports"
            hasChevron
            onPress={() => router.navigate('/import-history')}
          />
        </RowGroup>
      )}
    </View>
  );
}

export function FileStep({ flow, profiles, error }: Props) {
  return (
    <StepScreen
      flow={flow}
      title="Import"
      buttonLabel={error ? 'Choose another file' : 'Choose a CSV file'}
      onPressButton={() => flow.openFile()}
    >
      <ContentScrollView>
        {error ? (
          <EmptyState icon="document-outline" tone="warning" {...ERROR_TEXTS[error]} />
        ) : (
          <Introduction profiles={profiles} />
        )}
      </ContentScrollView>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
