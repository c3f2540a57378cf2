import type { ReactElement } from 'react';
import { TopicPage } from '@/components/settings/TopicPage';
import { PRIVACY_TOPICS } from '@/config/privacyTopics';

export function PrivacyScreen(): ReactElement {
  return <TopicPage title="Privacy" topics={PRIVACY_TOPICS} />;
}
