import { startTransition, useOptimistic } from 'react';

/**
 * For a control whose change re-renders a long list. Returns the value to show, which follows the
 * tap at once, and a handler that runs `onChange` as an interruptible background update.
 */
export function useDeferredChange<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [shownValue, setShownValue] = useOptimistic(value);
  const changeValue = (newValue: Value) =>
    startTransition(() => {
      setShownValue(newValue);
      onChange(newValue);
    });
  return [shownValue, changeValue];
}
