import { Icon } from '~/components/ui/Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isChecked ? 'primary' : 'textMuted'}
    />
  );
}
