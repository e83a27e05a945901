import { Row, type RowProps } from '@/components/ui/layout/Row';
import { IconTile } from '@/components/ui/layout/Tiles';
import type { IconName } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import type { Tone } from '@/constants/colors';

type Props = RowProps & { icon: IconName; tone?: Tone; value?: string };

export function SettingsRow({ icon, tone, value, trailing, ...rowProps }: Props) {
  const valueText = value !== undefined && (
    <Text variant="chip" color="textSecondary">
      {value}
    </Text>
  );
  return (
    <Row
      hasChevron
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={trailing || valueText}
      {...rowProps}
    />
  );
}
