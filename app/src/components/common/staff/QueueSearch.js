import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Input } from '../../kit';

/** The box above a queue. `onSearch` gets the words when they are sent, and '' when it is emptied. */
export function QueueSearch({ label, buttonLabel, placeholder, onSearch }) {
  const [typed, setTyped] = useState('');
  const find = () => onSearch(typed.trim());

  function type(text) {
    setTyped(text);
    if (!text) onSearch('');
  }

  return (
    <View className="px-4 py-2">
      <Input
        label={label}
        placeholder={placeholder}
        value={typed}
        onChangeText={type}
        onSubmitEditing={find}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        suffix={<IconButton icon="search" label={buttonLabel} className="-mr-2" onPress={find} />}
      />
    </View>
  );
}
