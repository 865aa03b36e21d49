import { ScrollView, View } from 'react-native';

export function FilterRow({ label, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="group" aria-label={label} className="flex-row gap-2 px-4 py-1">
        {children}
      </View>
    </ScrollView>
  );
}
