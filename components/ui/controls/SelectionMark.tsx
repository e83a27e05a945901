import { Icon } from '../text/Icon';

type Props = { isSelected: boolean };

/** Decorative: the row that holds it has the radio or checkbox role. */
export function SelectionMark({ isSelected }: Props) {
  if (isSelected) return <Icon name="checkmark-circle" size={24} color="positiveFill" />;
  return <Icon name="ellipse-outline" size={24} color="textMuted" />;
}
