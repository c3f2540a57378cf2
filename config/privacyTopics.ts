import type { Topic } from './Topic';

export const PRIVACY_TOPICS: Topic[] = [
  {
    title: 'Your work stays with you',
    icon: 'shield-checkmark',
    color: 'green',
    paragraphs: [
      'Cornerwise has no account, server, advertising or analytics, and collects no data about you. Plans, notes and photos are stored on this device, and you choose where exports go.',
    ],
  },
  {
    title: 'Camera and photos',
    icon: 'camera',
    color: 'brand',
    paragraphs: [
      'The camera picture used for measuring is not recorded. Photos that you add to notes are stored without their location.',
      'Cornerwise sees only the photos that you pick. It can add a plan to your photo library, but never browses the library.',
    ],
  },
  {
    title: 'Dictation',
    icon: 'mic',
    color: 'pink',
    paragraphs: [
      "Cornerwise has no access to the microphone. Dictation is done by your keyboard, under its maker's privacy terms.",
    ],
  },
  {
    title: 'Device backups',
    icon: 'cloud',
    color: 'purple',
    paragraphs: [
      "If iCloud or Android backup is turned on, your device's backups include your projects. Android skips apps that hold more than 25 MB, so make your own backup files too.",
    ],
  },
  {
    title: 'Measuring on Android',
    icon: 'cube',
    color: 'orange',
    paragraphs: [
      "On Android, this app uses Google Play Services for AR (ARCore), which Google provides. ARCore sends Google account or device identifiers, diagnostics and usage data. Its use is subject to Google's current Terms of Service and Privacy Policy.",
    ],
    links: [
      { label: 'Google Terms of Service', url: 'https://policies.google.com/terms' },
      { label: 'Google Privacy Policy', url: 'https://policies.google.com/privacy' },
    ],
  },
];
