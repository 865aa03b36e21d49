import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { TextInput } from './TextInput.jsx';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-full bg-panel pl-4 pr-1">
      <Icon icon={Search} tone="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          label="Clear text"
          icon={X}
          tone="muted"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
