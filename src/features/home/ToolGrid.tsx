import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { colors } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';

import { useToolLinks } from './use-tool-links';

export function ToolGrid(): ReactNode {
  const toolLinks = useToolLinks();
  return (
    <View style={styles.grid}>
      {toolLinks.map(({ icon, title, detail, onPress }) => (
        <Card key={title} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={22} color={colors.accent} />
          <View>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption">{detail}</AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, minWidth: '48%' },
});
