import clsx from 'clsx';
import { Children } from 'react';
import { View } from 'react-native';

/** A rounded group of rows with a hairline between them. */
export function ListGroup({ children }) {
  return (
    <View className="rounded-2xl bg-panel">
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={clsx('px-4', index > 0 && 'border-t border-line')}>
          {row}
        </View>
      ))}
    </View>
  );
}
