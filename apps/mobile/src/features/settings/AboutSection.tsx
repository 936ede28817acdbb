import Constants from 'expo-constants';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { CardList } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { Pip } from '../../components/Pip';
import { SectionTitle } from '../../components/SectionTitle';
import { ThemedText } from '../../components/ThemedText';
import { sizes, spacing } from '../../theme/metrics';

export function AboutSection(): ReactNode {
  return (
    <>
      <SectionTitle title="About" />
      <CardList>
        <MenuRow
          icon={ShieldCheck}
          title="Privacy"
          detail="No account, no tracking"
          onPress={() => router.navigate('/privacy')}
        />
        <MenuRow
          icon={Heart}
          title="Credits"
          detail="Food data and artwork"
          onPress={() => router.navigate('/credits')}
        />
      </CardList>
      <Callout
        tone="neutral"
        icon={Refrigerator}
        title="Coming later"
        message="An in-fridge camera that scans automatically."
      />
      <View style={styles.signature}>
        <Pip size={sizes.thumbnail} />
        <ThemedText variant="secondaryStrong">Crisper</ThemedText>
        <ThemedText variant="caption" tone="neutral">
          Version {Constants.expoConfig?.version}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  signature: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
});
