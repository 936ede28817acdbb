import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import type { IllustrationName } from '../../components/illustration-files';
import { ThemedText } from '../../components/ThemedText';
import { formatCount } from '../../domain/wording';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

const ILLUSTRATION_SIZE = 28;

interface StatTileProps {
  illustration: IllustrationName;
  value: string;
  name: string;
}

function StatTile({ illustration, value, name }: StatTileProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <Card
      accessible
      aria-label={`${name}: ${value}`}
      style={[styles.tile, !isStacked && styles.cell]}
    >
      <Illustration name={illustration} size={ILLUSTRATION_SIZE} />
      <ThemedText variant="heading">{value}</ThemedText>
      <ThemedText variant="secondary" tone="neutral">
        {name}
      </ThemedText>
    </Card>
  );
}

interface StatTilesProps {
  streakDays: number;
  scanCount: number;
}

export function StatTiles({ streakDays, scanCount }: StatTilesProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View style={[styles.tiles, !isStacked && styles.row]}>
      <StatTile
        illustration={streakDays > 0 ? 'fire' : 'seedling'}
        value={formatCount(streakDays, 'day')}
        name="Waste-free streak"
      />
      <StatTile
        illustration="camera"
        value={String(scanCount)}
        name={scanCount === 1 ? 'Scan' : 'Scans'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tile: { gap: spacing.xs },
  cell: { flex: 1 },
});
