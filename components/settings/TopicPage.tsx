import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { Topic } from '@/config/Topic';
import { LinkRow } from './LinkRow';

interface TopicPageProps {
  title: string;
  topics: Topic[];
}

export function TopicPage({ title, topics }: TopicPageProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {topics.map((topic) => (
          <Card key={topic.title}>
            <View style={styles.header}>
              <IconTile icon={topic.icon} color={topic.color} />
              <Typography role="heading" variant="headline" style={styles.title}>
                {topic.title}
              </Typography>
            </View>
            {topic.paragraphs.map((paragraph) => (
              <Typography key={paragraph} color="secondaryForeground">
                {paragraph}
              </Typography>
            ))}
            {topic.links && (
              <RowGroup>
                {topic.links.map(({ label, url }) => (
                  <LinkRow key={url} title={label} url={url} />
                ))}
              </RowGroup>
            )}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
