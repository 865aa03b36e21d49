import clsx from 'clsx';
import { ScrollView, View } from 'react-native';

/** A screen's scrolling content, limited to a readable width on tablets. */
export function ScreenScrollView({ className, children }) {
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <View className={clsx('w-full max-w-[680px] grow self-center pb-6', className)}>
        {children}
      </View>
    </ScrollView>
  );
}
