import { useState } from 'react';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import type { ImportDraft } from '@/lib/domain/banks/importDraft';
import type { EncodingSample } from '@/lib/domain/csv/csvEncodings';
import type { CsvMapping } from '@/lib/domain/csv/csvMapping';
import { listEncodingOptions } from './mappingOptions';
import { QuestionNotice } from './QuestionNotice';

type Props = {
  draft: ImportDraft;
  encodingSamples: readonly EncodingSample[];
  onChange: (changes: Partial<CsvMapping>) => void;
};

function EncodingNotice({ draft, encodingSamples, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const { encoding } = draft.mapping;
  return (
    <>
      <Notice
        tone="warning"
        title={encoding === 'utf-8' ? 'This file isn’t UTF-8' : 'Some letters can’t be read'}
        message="Choose the text encoding whose sample reads right. It’s remembered for this bank."
        actions={<Chip label="Choose encoding" isEmphasized onPress={() => setIsOpen(true)} />}
      />
      {isOpen && (
        <OptionSheet
          title="Which one reads right?"
          options={listEncodingOptions(encodingSamples)}
          value={encoding}
          onChange={(value) => onChange({ encoding: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AmbiguityNotices(props: Props) {
  const { draft, onChange } = props;
  const { file, mapping, ambiguities } = draft;
  return (
    <>
      {file.hasUndecodableText && <EncodingNotice {...props} />}
      {ambiguities.some(({ kind }) => kind === 'columns') && (
        <Notice
          tone="warning"
          title="Are these the right columns?"
          message="This file doesn’t make them clear. Check the date and the amount below."
        />
      )}
      {ambiguities
        .filter((ambiguity) => 'readings' in ambiguity)
        .map((question) => (
          <QuestionNotice
            key={question.kind}
            question={question}
            mapping={mapping}
            onChange={onChange}
          />
        ))}
    </>
  );
}
