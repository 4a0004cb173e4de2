import { SettingsRow } from './SettingsRow';
import { Icon, type IconName } from '../ui/Icon';
import { Select } from '../ui/Select';

interface SelectRowProps<Value extends string> {
  icon: IconName;
  label: string;
  /** The label of each value, in the order in which the values are offered. */
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { icon, label, optionLabels, value, onChange } = props;
  const options = (Object.keys(optionLabels) as Value[]).map((optionValue) => ({
    value: optionValue,
    label: optionLabels[optionValue],
  }));
  return (
    <Select label={label} options={options} value={value} onChange={onChange}>
      <SettingsRow
        icon={icon}
        label={label}
        value={optionLabels[value]}
        accessory={<Icon name="chevron-expand" size={18} color="textMuted" />}
      />
    </Select>
  );
}
