import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@/domain/text/joinDetails';
import { SPACING } from '@/config/theme';
import type { Takeoff } from '@/domain/takeoff/computeTakeoff';
import { TAKEOFF_COLUMNS } from '@/domain/takeoff/takeoffColumns';
import { formatCount } from '@/domain/units/formatCount';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLengthFormatter } from '@/hooks/useOpenPlan';
import { QuantityCard } from './QuantityCard';
import { TakeoffSummary } from './TakeoffSummary';

/** The project's summary, then a card for each room, and for each level if there are several. */
export function TakeoffList({ takeoff }: { takeoff: Takeoff }): ReactElement {
  const formatLength = useLengthFormatter();
  const contentPadding = useContentPadding();
  const cards = takeoff.levels.flatMap(({ level, rooms, total }) => {
    const levelCard = {
      id: level.id,
      title: `${level.name} total`,
      subtitle: formatCount(rooms.length, 'room'),
      quantities: total,
    };
    const roomCards = rooms.map(({ room, ceilingHeightMm, quantities }) => ({
      id: room.id,
      title: room.name,
      subtitle: joinDetails([level.name, `${formatLength(ceilingHeightMm)} high`]),
      quantities,
    }));
    return takeoff.levels.length > 1 ? [levelCard, ...roomCards] : roomCards;
  });

  return (
    <FlashList
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <QuantityCard {...item} columns={TAKEOFF_COLUMNS} />
        </View>
      )}
      ListHeaderComponent={<TakeoffSummary total={takeoff.total} />}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ item: { marginTop: SPACING.lg } });
