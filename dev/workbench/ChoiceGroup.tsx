import type { ReactElement } from 'react';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>): ReactElement {
  const { label, labels, value, onChange } = props;
  return (
    <div role="group" aria-label={label} className="choices">
      {(Object.keys(labels) as Value[]).map(choice => (
        <button
          key={choice}
          value={choice}
          aria-pressed={choice === value}
          onClick={() => onChange(choice)}
        >
          {labels[choice]}
        </button>
      ))}
    </div>
  );
}
