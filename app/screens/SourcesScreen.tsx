import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Screen } from '@/src/components/ui/Screen';
import { TextField } from '@/src/components/ui/TextField';
import { layout } from '@/src/design-system/layout';
import { LocalOnlyCard } from '@/src/features/settings/LocalOnlyCard';
import { ConnectionTestCard } from '@/src/features/sources/ConnectionTestCard';
import { RefreshTablesCard } from '@/src/features/sources/RefreshTablesCard';
import { useCredentialsForm } from '@/src/features/sources/use-credentials-form';
import { useSetting } from '@/src/store/settings-store';

export function SourcesScreen(): ReactNode {
  const [storedUrl] = useSetting('haUrl');
  const [localOnly] = useSetting('localOnly');
  const form = useCredentialsForm();
  const { address, token } = form;
  return (
    <Screen bannerHidden>
      <AppText>
        Home Assistant adds your whole mesh and a week of history, with your own names and rooms.
        Hopsight only reads from it.
      </AppText>
      {localOnly && <LocalOnlyCard />}
      <Card>
        <TextField
          label="Address"
          placeholder="homeassistant.local:8123"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={address.field.value}
          onChangeText={address.field.onChange}
          error={address.fieldState.error?.message}
        />
        <TextField
          label="Token"
          placeholder={form.hasStoredToken ? 'Saved on this phone' : 'Long-lived access token'}
          hint="Create one in Home Assistant under your profile › Security, as an admin. It is kept in this phone's secure storage."
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={token.field.value}
          onChangeText={token.field.onChange}
          error={token.fieldState.error?.message}
        />
        <View style={layout.wrappingRow}>
          <Button
            grow
            label="Test"
            weight="secondary"
            busy={form.testState.status === 'running'}
            onPress={form.testConnection}
          />
          <Button grow label="Save" onPress={form.saveConnection} />
        </View>
      </Card>
      <ConnectionTestCard testState={form.testState} stepResults={form.stepResults} />
      {storedUrl !== null && (
        <>
          <RefreshTablesCard url={storedUrl} />
          <Button
            label="Remove"
            icon="trash-2"
            weight="destructive"
            onPress={form.removeConnection}
          />
        </>
      )}
    </Screen>
  );
}
