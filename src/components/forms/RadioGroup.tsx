import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../layout/ListRow';
import { SectionHeading } from '../layout/SectionHeading';
import { Spinner } from '../primitives/Spinner';
import { CheckIndicator } from './CheckIndicator';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioGroupProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  /** The choice that is being saved. The group is disabled until it is. */
  pendingValue?: Value;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  pendingValue,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View>
      <SectionHeading>{label}</SectionHeading>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            accessibilityHint={option.description}
            title={option.label}
            subtitle={option.description}
            disabled={pendingValue !== undefined}
            trailing={
              option.value === pendingValue ? (
                <Spinner label="Saving" />
              ) : (
                <CheckIndicator isChecked={option.value === value} />
              )
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
