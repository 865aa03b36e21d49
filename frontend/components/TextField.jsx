import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorText } from './ErrorText.jsx';
import { Text } from './Text.jsx';
import { TextInput } from './TextInput.jsx';

/** A labeled input, with an optional `counter` above it and its `errorMessage` below it. */
export function TextField({ label, counter, errorMessage, trailing, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? 'border-accent' : 'border-line';

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="section" tone="muted" aria-hidden>
          {label}
        </Text>
        {counter && (
          <Text variant="caption" tone="muted">
            {counter}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'min-h-12 flex-row items-center rounded-xl border bg-panel pl-4',
          !trailing && 'pr-4',
          errorMessage ? 'border-danger' : restingBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage && <ErrorText message={errorMessage} />}
    </View>
  );
}
