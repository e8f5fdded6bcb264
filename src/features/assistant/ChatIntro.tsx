import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/src/components/ui/EmptyState';

import { ScanFirstState } from './ScanFirstState';

export function ChatIntro({ hasScan }: { hasScan: boolean }): ReactNode {
  return (
    <View style={styles.container}>
      {hasScan ? (
        <EmptyState
          icon="message-circle"
          title="Ask about your home"
          message="Answers come from your latest scan, and nothing leaves this device."
        />
      ) : (
        <ScanFirstState />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
