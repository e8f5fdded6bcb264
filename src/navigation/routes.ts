import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AnswerTopic } from '@/lib/model/voice-summary';

export type TabParamList = {
  Home: undefined;
  Devices: undefined;
  Map: { focusDeviceId?: string } | undefined;
  Assistant: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScanProgress: undefined;
  Sources: undefined;
  DeviceDetail: { deviceId: string };
  NameRouter: { deviceId: string };
  WhatIf: { deviceId: string };
  Findings: undefined;
  FindingDetail: { findingId: string };
  CheckFix: { findingId: string };
  WeakLinks: undefined;
  MatchingReview: undefined;
  MergeDevice: { deviceId: string };
  Changes: undefined;
  History: undefined;
  SnapshotComparison: { snapshotId: string };
  Digest: { currentWeek?: boolean } | undefined;
  Watch: undefined;
  Paywall: undefined;
  Export: { snapshotId?: string } | undefined;
  Support: undefined;
  Answer: { topic: AnswerTopic };
};

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

/** For navigating from outside a screen, as a reminder or deep link does. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
