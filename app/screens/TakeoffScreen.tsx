import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TakeoffExportSheet } from '@/components/takeoff/TakeoffExportSheet';
import { TakeoffList } from '@/components/takeoff/TakeoffList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { computeTakeoff } from '@/domain/takeoff/computeTakeoff';
import { useOpenPlan } from '@/hooks/useOpenPlan';

export function TakeoffScreen(): ReactElement {
  const navigation = useNavigation();
  const plan = useOpenPlan();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const takeoff = computeTakeoff(plan);
  const isEmpty = takeoff.levels.length === 0;

  return (
    <Screen>
      <ScreenHeader title="Takeoff" subtitle={plan.project.name}>
        <Button
          label="Export"
          accessibilityLabel="Export takeoff"
          icon="share-outline"
          isCompact
          isDisabled={isEmpty}
          onPress={() => setIsExportOpen(true)}
        />
      </ScreenHeader>
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            icon="calculator-outline"
            title="Nothing to count yet"
            message="Add a room to see its floor, walls, skirting and paint."
          >
            <Button label="Back to the plan" variant="tinted" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <TakeoffList takeoff={takeoff} />
      )}
      {isExportOpen && <TakeoffExportSheet onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}
