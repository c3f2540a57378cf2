import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { HeaderBar } from './HeaderBar';

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
  onCancel: () => void;
}

export function SearchHeader({ query, onChange, onCancel }: SearchHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <View style={styles.field}>
        <TextField
          label="Search projects"
          isLabelHidden
          placeholder="Search projects"
          initialText={query}
          onChangeText={onChange}
          autoFocus={query === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
