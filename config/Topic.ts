import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from './theme';

/** One card of the Help or Privacy page. */
export interface Topic {
  title: string;
  icon: keyof typeof Ionicons.glyphMap;
  color: ColorName;
  paragraphs: string[];
  links?: { label: string; url: string }[];
}
