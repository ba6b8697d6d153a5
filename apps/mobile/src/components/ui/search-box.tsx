import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { color, inputSurface, size, space } from '@/constants/theme';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactElement {
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Name or ID"
        placeholderTextColor={color.quietText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View aria-hidden style={styles.icon}>
        <Search color={color.quietText} size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { ...inputSurface, borderColor: color.hairline, paddingLeft: size.initial },
  icon: { left: space.md, pointerEvents: 'none', position: 'absolute' },
});
