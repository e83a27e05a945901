import { useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import { listAccountOptions } from '@/components/ledger/accountDisplay';
import { Select } from '@/components/ui/fields/Select';
import { TextField } from '@/components/ui/fields/TextField';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Section } from '@/components/ui/layout/SectionHeading';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import type { ImportFlow, ImportStep } from '@/hooks/import/useImportFlow';
import { requestPremium } from '@/hooks/premium/requestPremium';
import {
  canAddProfile,
  suggestProfileName,
  type BankProfile,
} from '@/lib/domain/banks/bankProfile';
import { editMapping } from '@/lib/domain/banks/importDraft';
import { listEncodingSamples } from '@/lib/domain/csv/csvEncodings';
import { listPreviewRecords } from '@/lib/domain/csv/csvFile';
import type { CsvMapping } from '@/lib/domain/csv/csvMapping';
import { MAX_NAME_LENGTH, nameSchema } from '@/lib/domain/fieldSchemas';
import { formatCount } from '@/lib/domain/formatCount';
import type { Account } from '@/lib/domain/ledger/account';
import { SkippedRowsSheet } from '../SkippedRowList';
import { StepScreen } from '../StepScreen';
import { AmbiguityNotices } from './AmbiguityNotices';
import { BankNotice } from './BankNotice';
import { ColumnSection } from './ColumnSection';
import { FormatSection } from './FormatSection';
import { PreviewTable } from './PreviewTable';

type Props = {
  flow: ImportFlow;
  step: Extract<ImportStep, { name: 'mapping' }>;
  accounts: readonly Account[];
  profiles: readonly BankProfile[];
};

export function MappingStep({ flow, step, accounts, profiles }: Props) {
  const { draft, review, skippedRows } = step;
  const { file, mapping, profileId } = draft;
  const { settings } = useAppEnvironment();
  const nameInputRef = useRef<TextInput>(null);
  const encodingSamples = useMemo(() => listEncodingSamples(draft.bytes), [draft.bytes]);
  const records = listPreviewRecords(file);
  const rowCountText = formatCount(file.records.length, 'row');
  const isPartialPreview = records.length < file.records.length;
  const hasProfiles = profiles.length > 0;
  const isNewProfile = profileId === null;
  const needsPremium = isNewProfile && !canAddProfile(profiles.length, settings.premium);
  const accountName = accounts.find(({ id }) => id === draft.accountId)?.name ?? '';
  const profileName = draft.newProfileName ?? suggestProfileName(profiles, accountName);
  const nameError = nameSchema.safeParse(profileName).error?.issues[0].message;

  function changeMapping(changes: Partial<CsvMapping>) {
    if (changes.encoding) flow.redetectDraft(editMapping(draft, changes));
    else flow.editDraft(editMapping(draft, changes));
  }

  async function showReview() {
    if (isNewProfile && nameError) return nameInputRef.current?.focus();
    if (needsPremium && !(await requestPremium({ kind: 'secondBank' }))) return;
    if (review) flow.showStep({ name: 'review', draft, review });
    else flow.reviewDraft(draft);
  }

  return (
    <StepScreen
      flow={flow}
      title="Check the columns"
      buttonLabel={`Review ${rowCountText}`}
      onPressButton={showReview}
    >
      <ContentScrollView>
        {hasProfiles && (
          <BankNotice
            profiles={profiles}
            profileId={profileId}
            needsPremium={needsPremium}
            onChange={(id) => flow.editDraft({ ...draft, profileId: id })}
          />
        )}
        <AmbiguityNotices
          draft={draft}
          encodingSamples={encodingSamples}
          onChange={changeMapping}
        />
        <Section
          title={draft.fileName}
          detail={isPartialPreview ? `First ${records.length} of ${rowCountText}` : rowCountText}
        >
          <PreviewTable mapping={mapping} records={records} />
        </Section>
        <Select
          label="Import into"
          options={listAccountOptions(accounts)}
          value={draft.accountId}
          onChange={(accountId) => flow.redetectDraft({ ...draft, accountId })}
        />
        <ColumnSection mapping={mapping} records={records} onChange={changeMapping} />
        <FormatSection
          mapping={mapping}
          encodingSamples={encodingSamples}
          onChange={changeMapping}
        />
        {isNewProfile && (
          <TextField
            ref={nameInputRef}
            label="Bank name"
            hint="Next time, this bank’s files go straight to review."
            error={nameError}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            enterKeyHint="done"
            selectTextOnFocus
            value={profileName}
            onChangeText={(newProfileName) => flow.editDraft({ ...draft, newProfileName })}
          />
        )}
      </ContentScrollView>
      {skippedRows && (
        <SkippedRowsSheet
          title="No transactions found"
          rows={skippedRows}
          onClose={() => flow.showStep({ name: 'mapping', draft })}
        />
      )}
    </StepScreen>
  );
}
