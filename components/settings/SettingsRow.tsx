import { Row, type RowProps } from '@/components/ui/layout/Row';
import type { IconName } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';

type Props = RowProps & { icon: IconName; value?: string };

export function SettingsRow({ value, trailing, ...rowProps }: Props) {
  const valueText = value !== undefined && (
    <Text variant="chip" color="textSecondary">
      {value}
    </Text>
  );
  return <Row hasChevron trailing={trailing || valueText} {...rowProps} />;
}
