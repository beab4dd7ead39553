import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Overlay, OverlayCard } from './overlay';

// Violet is not in the app's palette, so that nobody takes a card for one of its screens.
const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 4,
    padding: 8,
    pointerEvents: 'box-none',
  },
  card: { borderRadius: 12, paddingHorizontal: 12, paddingVertical: 8, backgroundColor: '#4C1D95' },
  passiveCard: { pointerEvents: 'none' },
  label: { color: '#DDD6FE', fontSize: 11, fontWeight: '700', letterSpacing: 0.5 },
  title: { color: '#FFFFFF', fontSize: 16, fontWeight: '600' },
  body: { color: '#EDE9FE', fontSize: 14 },
  actions: { flexDirection: 'row', gap: 8 },
  action: {
    flex: 1,
    minHeight: 48,
    marginTop: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: '#6D28D9',
  },
});

function Card({ card }: { card: OverlayCard }): ReactElement {
  return (
    <View style={[styles.card, card.actions ? null : styles.passiveCard]}>
      <Text style={styles.label}>DEVELOPMENT STAND-IN</Text>
      <Text style={styles.title}>{card.title}</Text>
      {card.body ? <Text style={styles.body}>{card.body}</Text> : null}
      <View style={styles.actions}>
        {card.actions?.map((action) => (
          <Pressable
            key={action}
            role="button"
            onPress={() => card.close(action)}
            style={styles.action}
          >
            <Text style={styles.title}>{action}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function StandInOverlay({ overlay }: { overlay: Overlay }): ReactElement | null {
  const cards = useStore(overlay.state, (state) => state.cards);
  if (cards.length === 0) return null;
  return (
    <View role="complementary" aria-label="Development stand-ins" style={styles.overlay}>
      {cards.map((card) => (
        <Card key={card.id} card={card} />
      ))}
    </View>
  );
}
