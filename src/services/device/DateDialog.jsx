import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import colors from '../../constants/colors.json';

function Choice({ label, fill, color, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.choice}>
      {({ pressed }) => (
        <View style={[styles.pill, { backgroundColor: fill, opacity: pressed ? 0.7 : 1 }]}>
          <Text style={[styles.label, { color }]}>{label}</Text>
        </View>
      )}
    </Pressable>
  );
}

/** The card around a calendar that brings no dialog of its own. It can open over another Modal. */
export function DateDialog({ labels, dark, onConfirm, onClose, children }) {
  const { card, strong, well } = dark ? colors.dark : colors.light;
  const { green, ink } = colors.fixed;
  return (
    <Modal
      transparent
      aria-label={labels.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <View style={[styles.card, { backgroundColor: card }]}>
          <Text role="heading" style={[styles.title, { color: strong }]}>
            {labels.title}
          </Text>
          {children}
          <View style={styles.choices}>
            <Choice label={labels.cancel} fill={well} color={strong} onPress={onClose} />
            <Choice label={labels.confirm} fill={green} color={ink} onPress={onConfirm} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.fixed.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 8 },
  card: { width: '100%', maxWidth: 360, gap: 16, padding: 16, borderRadius: 24 },
  title: { fontSize: 18, fontWeight: '700' },
  choices: { flexDirection: 'row', gap: 8 },
  choice: { flex: 1 },
  pill: { minHeight: 48, justifyContent: 'center', padding: 8, borderRadius: 24 },
  label: { fontSize: 16, fontWeight: '700', textAlign: 'center' },
});
