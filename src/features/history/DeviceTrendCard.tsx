export function DeviceTrendCard(_props: { deviceId: string }): null {
  return null;
}
