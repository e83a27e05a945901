import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { ShrinkToFit } from '@/components/ui/text/ShrinkToFit';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { showToast } from '@/hooks/ui/toastStore';
import { splitIntoChunks } from '@/lib/domain/collections';

type Props = { recoveryCode: string };

const GROUPS_PER_LINE = 4;
const GROUP_MIN_WIDTH = 76;

export function RecoveryCodeCard({ recoveryCode }: Props) {
  const groups = recoveryCode.split('-');
  const spelledCode = groups.map((group) => [...group].join(' ')).join(', ');

  async function copyCode() {
    const isCopied = await setStringAsync(recoveryCode).catch(() => false);
    showToast({
      message: isCopied ? 'Code copied' : 'The code wasn’t copied. Write it down instead.',
      isError: !isCopied,
    });
  }

  return (
    <Section
      title="Recovery code"
      actions={
        <Chip label="Copy" accessibilityLabel="Copy code" icon="copy-outline" onPress={copyCode} />
      }
    >
      <Card accessible role="group" aria-label={`Recovery code: ${spelledCode}`}>
        <ShrinkToFit isCentered>
          {splitIntoChunks(groups, GROUPS_PER_LINE).map((lineGroups, lineIndex) => (
            <View key={lineIndex} style={styles.line}>
              {lineGroups.map((group, groupIndex) => (
                <Text key={groupIndex} variant="sheetTitle" align="center" style={styles.group}>
                  {group}
                </Text>
              ))}
            </View>
          ))}
        </ShrinkToFit>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  group: { minWidth: GROUP_MIN_WIDTH, letterSpacing: 1, fontVariant: ['tabular-nums'] },
});
