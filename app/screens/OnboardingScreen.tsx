import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appMark from '@/assets/images/splash-icon.png';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { spacing } from '@/src/design-system/spacing';
import { navigateToHome, useScanLauncher } from '@/src/features/scan/use-scan-launcher';
import { LocalOnlyCard } from '@/src/features/settings/LocalOnlyCard';
import { useAppNavigation } from '@/src/navigation/routes';
import { useDialogStore } from '@/src/store/dialog-store';
import { useServices } from '@/src/store/services-context';
import { useSetting } from '@/src/store/settings-store';

export function OnboardingScreen(): ReactNode {
  const navigation = useAppNavigation();
  const services = useServices();
  const [haUrl] = useSetting('haUrl');
  const { launchScan, launchFileImport } = useScanLauncher();
  const showError = useDialogStore((state) => state.showError);

  return (
    <Screen bannerHidden>
      <View style={styles.hero}>
        <Image aria-hidden source={appMark} style={styles.mark} />
        <AppText variant="title" role="heading">
          Hopsight
        </AppText>
        <AppText centered>
          What is wrong in your Matter and Thread home, why, and what to do next.
        </AppText>
      </View>
      <Card>
        <ListRow
          icon="lock"
          title="It all stays on this phone"
          detail="No account and no server. Hopsight only reads, and never changes your home."
        />
        {services.homeAccess ? (
          <ListRow
            icon="home"
            title="Two permissions"
            detail="Home data to read your devices, and the local network to find border routers."
          />
        ) : (
          <ListRow
            icon="smartphone"
            title="What this phone sees alone"
            detail="Border routers, Thread networks and unnamed Matter devices. Home Assistant or a diagnostics file adds names, links, signal and full grades."
          />
        )}
      </Card>
      <LocalOnlyCard />
      <View style={styles.actions}>
        <Button label="Start first scan" icon="radio" onPress={launchScan} />
        <Button
          label={haUrl ? 'Home Assistant is connected' : 'Connect Home Assistant'}
          icon={haUrl ? 'check' : 'link'}
          weight="secondary"
          onPress={() => navigation.navigate('Sources')}
        />
        <Button
          label="Open a diagnostics file"
          icon="file-text"
          weight="secondary"
          onPress={launchFileImport}
        />
        <Button
          label="Skip for now"
          weight="plain"
          onPress={() => void navigateToHome(services, navigation).catch(showError)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  mark: { width: 112, height: 112 },
  actions: { gap: spacing.md },
});
