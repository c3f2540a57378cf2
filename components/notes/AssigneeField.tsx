import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/config/theme';
import { MAX_NAME_LENGTH } from '@/domain/plan/limits';
import { listAssignees } from '@/domain/plan/notes/noteFilter';
import { useOpenPlan } from '@/hooks/useOpenPlan';

const MAX_SUGGESTION_COUNT = 6;

interface AssigneeFieldProps {
  assignee: string;
  onChange: (assignee: string) => void;
}

/** While empty, offers the assignees of the project's other notes. */
export function AssigneeField({ assignee, onChange }: AssigneeFieldProps): ReactElement {
  const suggestions = listAssignees(useOpenPlan().notes).slice(-MAX_SUGGESTION_COUNT);
  const [fieldKey, setFieldKey] = useState(0);
  const [initialText, setInitialText] = useState(assignee);

  function selectSuggestion(suggestion: string): void {
    onChange(suggestion);
    setFieldKey(fieldKey + 1);
    setInitialText(suggestion);
  }

  return (
    <View style={styles.field}>
      <TextField
        key={fieldKey}
        label="Assignee"
        placeholder="Person or trade"
        initialText={initialText}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {assignee === '' && suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              icon="person-outline"
              accessibilityLabel={`Assign to ${suggestion}`}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
