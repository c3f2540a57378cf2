import type { ReactElement } from 'react';
import { TopicPage } from '@/components/settings/TopicPage';
import { HELP_TOPICS } from '@/config/helpTopics';

export function HelpScreen(): ReactElement {
  return <TopicPage title="Help" topics={HELP_TOPICS} />;
}
