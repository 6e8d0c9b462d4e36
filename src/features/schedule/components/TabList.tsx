import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';

/** With FlashList's default, a row or banner inserted at the top would appear above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list with the page margins. */
export function TabList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
      {...props}
    />
  );
}

/** Holds an empty state, which is centred and scrolls when large text makes it overflow. */
export function TabScrollView({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <View style={styles.header}>{header}</View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: spacing.l },
  scrollContent: { flexGrow: 1, paddingVertical: spacing.l },
  header: { paddingHorizontal: spacing.l },
});
