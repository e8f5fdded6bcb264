import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Expo CLI offline, since the project uses no Expo account or service. Resolves to its exit code. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
  process.once('SIGTERM', () => child.kill());
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}
