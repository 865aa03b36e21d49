import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { describeError } from '../messages/describeError.js';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Spinner } from './Spinner.jsx';

/** The loading or error view of a react-query `query` that has no data to show. */
export function QueryStatus({ query, errorTitle }) {
  if (!query.isError) {
    return (
      <View className="flex-1 items-center justify-center p-8">
        <Spinner />
      </View>
    );
  }
  return (
    <EmptyState icon={TriangleAlert} title={errorTitle} description={describeError(query.error)}>
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
