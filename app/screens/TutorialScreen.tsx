import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootStackParamList } from '@/app/navigation/routes';
import { TutorialPager } from '@/components/capture/tutorial/TutorialPager';
import { useSettings } from '@/hooks/useSettings';

type TutorialScreenProps = NativeStackScreenProps<RootStackParamList, 'Tutorial'>;

export function TutorialScreen({ navigation, route }: TutorialScreenProps): ReactElement {
  const { changeSettings } = useSettings();
  const continuesToCapture = route.params?.continuesToCapture ?? false;

  function finishTutorial(): void {
    changeSettings({ hasSeenTutorial: true });
    if (continuesToCapture) navigation.replace('Capture');
    else navigation.goBack();
  }

  return (
    <TutorialPager
      finishLabel={continuesToCapture ? 'Start capture' : 'Done'}
      onFinish={finishTutorial}
    />
  );
}
