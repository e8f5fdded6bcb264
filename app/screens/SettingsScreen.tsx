import type { ReactNode } from 'react';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { Screen } from '@/src/components/ui/Screen';
import { useToolLinks } from '@/src/features/home/use-tool-links';
import { DeleteDataButton } from '@/src/features/settings/DeleteDataButton';
import { LocalOnlyCard } from '@/src/features/settings/LocalOnlyCard';
import { SourcesCard } from '@/src/features/settings/SourcesCard';
import { SubscriptionCard } from '@/src/features/subscription/SubscriptionCard';
import { useAppNavigation } from '@/src/navigation/routes';
import { useServices } from '@/src/store/services-context';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { appInfo } = useServices();
  const toolLinks = useToolLinks();
  return (
    <Screen title="Settings">
      <LocalOnlyCard />
      <SourcesCard />
      <Card title="Tools">
        {toolLinks.map((link) => (
          <ListRow key={link.title} {...link} />
        ))}
        <ListRow
          icon="life-buoy"
          title="Priority support"
          detail="For subscribers"
          onPress={() => navigation.navigate('Support')}
        />
      </Card>
      <SubscriptionCard />
      <Card title="Your data">
        <AppText variant="detail">
          Scans and history are kept on this phone only. Nothing leaves it unless you export it.
        </AppText>
        <DeleteDataButton />
      </Card>
      <AppText variant="caption" centered>
        Hopsight {appInfo.version}
      </AppText>
    </Screen>
  );
}
