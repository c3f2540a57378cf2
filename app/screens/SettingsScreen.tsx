import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NewProjectDefaults } from '@/components/settings/NewProjectDefaults';
import { Card } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/choices';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { APP_VERSION } from '@/config/appInfo';
import { SPACING } from '@/config/theme';
import { useSettings } from '@/hooks/useSettings';
import type { AppSettings } from '@/services/settings/settingsStorage';

const APPEARANCE_CHOICES: Choice<AppSettings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { settings, changeSettings } = useSettings();
  return (
    <Screen>
      <ScrollContent>
        <Typography role="heading" variant="display" style={styles.title}>
          Settings
        </Typography>
        <NewProjectDefaults />
        <Section title="Appearance">
          <Card>
            <SegmentedControl
              label="Appearance"
              choices={APPEARANCE_CHOICES}
              value={settings.appearance}
              onChange={(appearance) => changeSettings({ appearance })}
            />
          </Card>
        </Section>
        <Section title="About">
          <Card isPadded={false}>
            <RowGroup>
              <ListRow
                title="Help"
                icon="help-circle"
                onPress={() => navigation.navigate('Help')}
              />
              <ListRow
                title="Privacy"
                icon="shield-checkmark"
                iconColor="green"
                onPress={() => navigation.navigate('Privacy')}
              />
              <ListRow
                title="App info"
                icon="information-circle"
                iconColor="secondaryForeground"
                value={APP_VERSION}
                onPress={() => navigation.navigate('AppInfo')}
              />
            </RowGroup>
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });
