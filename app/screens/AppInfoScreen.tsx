import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '@/components/settings/LinkRow';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { APP_NAME, APP_TAGLINE, APP_VERSION } from '@/config/appInfo';
import licenses from '@/config/licenses.json';
import { SPACING } from '@/config/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

function AppInfoHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Card style={styles.identity}>
        <Logo sizePt={80} />
        <Typography variant="title">{APP_NAME}</Typography>
        <Typography color="secondaryForeground" isCentered>
          {APP_TAGLINE}
        </Typography>
        <Typography variant="caption">Version {APP_VERSION}</Typography>
      </Card>
      <Typography role="heading" variant="fieldLabel">
        Open-source licences
      </Typography>
    </View>
  );
}

export function AppInfoScreen(): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <ScreenHeader title="App info" />
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, copyrights } }) => (
          <Card isPadded={false} style={styles.license}>
            <LinkRow
              title={name}
              subtitle={[`${license} licence`, ...copyrights].join('\n')}
              url={`https://spdx.org/licenses/${license}.html`}
            />
          </Card>
        )}
        ListHeaderComponent={AppInfoHeader}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  license: { marginTop: SPACING.sm },
});
