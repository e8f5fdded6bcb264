import { parseArgs } from 'node:util';

import { runExpo } from '@/scripts/expo-cli';

import { buildInstanceData, readCaseData } from './home-assistant/instance-data';
import { startStandInServer } from './home-assistant/server';
import { STAND_IN_PORT, TEST_TOKEN } from './home-assistant/stand-in-config';
import { buildScenarioHome, DEFAULT_SCENARIO } from './simulator/scenario';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      case: { type: 'string' },
      scan: { type: 'string', default: '1' },
    },
  });
  const data = values.case
    ? readCaseData(values.case, Number(values.scan))
    : buildInstanceData(buildScenarioHome(DEFAULT_SCENARIO));
  // The usual port keeps a saved address valid between runs. A second checkout takes a free one.
  const server = await startStandInServer(data, STAND_IN_PORT).catch(() =>
    startStandInServer(data),
  );
  server.state.followsPreview = values.case === undefined;
  console.log(`Stand-in Home Assistant: ${server.url}, token ${TEST_TOKEN}`);
  process.exitCode = await runExpo(['start', 'dev', '--web', '--port', values.port], {
    EXPO_PUBLIC_STAND_IN_URL: server.url,
  });
  await server.close();
}

void main();
