import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { renderWithErrorBoundary } from '@/src/components/ui/ScreenErrorBoundary';
import { HistoryEffects } from '@/src/features/history/HistoryEffects';
import { ScanKeepAwake } from '@/src/features/scan/ScanKeepAwake';
import { VoiceEffects } from '@/src/features/voice/VoiceEffects';
import { navigationRef, type RootParamList } from '@/src/navigation/routes';
import { useSetting } from '@/src/store/settings-store';

import { TabNavigator } from './TabNavigator';
import { navigationTheme } from './theme';
import { AnswerScreen } from '../screens/AnswerScreen';
import { ChangesScreen } from '../screens/ChangesScreen';
import { CheckFixScreen } from '../screens/CheckFixScreen';
import { DeviceDetailScreen } from '../screens/DeviceDetailScreen';
import { DigestScreen } from '../screens/DigestScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { FindingDetailScreen } from '../screens/FindingDetailScreen';
import { FindingsScreen } from '../screens/FindingsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { MatchingReviewScreen } from '../screens/MatchingReviewScreen';
import { MergeDeviceScreen } from '../screens/MergeDeviceScreen';
import { NameRouterScreen } from '../screens/NameRouterScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ScanProgressScreen } from '../screens/ScanProgressScreen';
import { SnapshotComparisonScreen } from '../screens/SnapshotComparisonScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { WatchScreen } from '../screens/WatchScreen';
import { WeakLinksScreen } from '../screens/WeakLinksScreen';
import { WhatIfScreen } from '../screens/WhatIfScreen';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactNode {
  const [onboardingComplete] = useSetting('onboardingComplete');
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={onboardingComplete ? 'Tabs' : 'Onboarding'}
        screenLayout={renderWithErrorBoundary}
        screenOptions={{ headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal' }}
      >
        <Stack.Group screenOptions={{ headerShown: false, title: 'Hopsight' }}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ScanProgress"
            component={ScanProgressScreen}
            options={{ gestureEnabled: false, animation: 'fade' }}
          />
        </Stack.Group>
        <Stack.Screen
          name="Sources"
          component={SourcesScreen}
          options={{ title: 'Home Assistant' }}
        />
        <Stack.Screen
          name="DeviceDetail"
          component={DeviceDetailScreen}
          options={{ title: 'Device' }}
        />
        <Stack.Screen
          name="NameRouter"
          component={NameRouterScreen}
          options={{ title: 'Name this router' }}
        />
        <Stack.Screen name="WhatIf" component={WhatIfScreen} options={{ title: 'What if' }} />
        <Stack.Screen name="Findings" component={FindingsScreen} />
        <Stack.Screen
          name="FindingDetail"
          component={FindingDetailScreen}
          options={{ title: 'Finding' }}
        />
        <Stack.Screen
          name="CheckFix"
          component={CheckFixScreen}
          options={{ title: 'Check my fix' }}
        />
        <Stack.Screen
          name="WeakLinks"
          component={WeakLinksScreen}
          options={{ title: 'Weak Links' }}
        />
        <Stack.Screen
          name="MatchingReview"
          component={MatchingReviewScreen}
          options={{ title: 'Matching Review' }}
        />
        <Stack.Screen
          name="MergeDevice"
          component={MergeDeviceScreen}
          options={{ title: 'Merge' }}
        />
        <Stack.Screen
          name="Changes"
          component={ChangesScreen}
          options={{ title: 'What changed' }}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="SnapshotComparison"
          component={SnapshotComparisonScreen}
          options={{ title: 'Compare with now' }}
        />
        <Stack.Screen name="Digest" component={DigestScreen} />
        <Stack.Screen name="Watch" component={WatchScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ title: 'Hopsight Premium' }}
        />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen
          name="Support"
          component={SupportScreen}
          options={{ title: 'Priority support' }}
        />
        <Stack.Screen name="Answer" component={AnswerScreen} options={{ title: 'Quick answer' }} />
      </Stack.Navigator>
      <ScanKeepAwake />
      <HistoryEffects />
      <VoiceEffects />
    </NavigationContainer>
  );
}
