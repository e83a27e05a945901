import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';

type Props = {
  profiles: readonly BankProfile[];
  /** Null saves a new bank. */
  profileId: string | null;
  needsPremium: boolean;
  onChange: (profileId: string | null) => void;
};

function describeChoice({ profiles, profileId, needsPremium }: Props) {
  const profile = profiles.find(({ id }) => id === profileId);
  if (profile) {
    return {
      title: `Saving to “${profile.name}”`,
      message: 'When you import, these columns replace the ones saved for this bank.',
    };
  }
  return needsPremium
    ? {
        title: 'A second bank needs Premium',
        message: 'Free includes one bank. If yours only changed its layout, updating it is free.',
      }
    : {
        title: 'Is this a new bank?',
        message: 'If a saved bank only changed its layout, update it instead.',
      };
}

/** Selects whether the mapping is saved as a new bank or replaces a saved one. */
export function BankNotice(props: Props) {
  const { profiles, profileId, onChange } = props;
  const choices = [
    { id: null, label: 'Save as a new bank' },
    ...profiles.map(({ id, name }) => ({ id, label: `Update ${name}` })),
  ];
  return (
    <Notice
      {...describeChoice(props)}
      actions={choices.map(({ id, label }) => (
        <Chip key={id} label={label} isSelected={id === profileId} onPress={() => onChange(id)} />
      ))}
    />
  );
}
