import { TextField, type TextFieldProps } from '../ui/TextField';

const MAX_NAME_LENGTH = 100;

/** A field for a plant name, with every aid that the exam does not offer switched off. */
export function NameField(props: TextFieldProps) {
  return (
    <TextField
      isScientific
      autoCapitalize="sentences"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}
