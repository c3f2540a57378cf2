import { useNavigation } from '@react-navigation/native';
import { useSettings } from '@/hooks/useSettings';

/** The result opens Capture for the open project, after the tutorial if that is unseen. */
export function useStartCapture(): () => void {
  const navigation = useNavigation();
  const { hasSeenTutorial } = useSettings().settings;
  return () => navigation.navigate(hasSeenTutorial ? 'Capture' : 'Tutorial');
}
