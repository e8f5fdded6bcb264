import { beforeAll, expect, it } from 'vitest';

import { createBlankDevice } from '@/lib/analysis/devices/build-device';
import { interpretQuestion } from '@/lib/assistant/question/interpret-question';
import { suggestQuestions } from '@/lib/assistant/suggest-questions';
import { formatDeviceQuestion } from '@/lib/wording/assistant';

import { scanFaultyHome } from './faulty-home';

const DEVICES = [
  ['Hall Lamp', 'Hall', 'light'],
  ['Hall Lamp 2', 'Hall', 'light'],
  ['Eve Motion 4F21', 'Hall', 'motion_sensor'],
  ['Plafonnier', 'Véranda', 'light'],
  ['Ceiling', 'Bedroom', 'light'],
  ['Bedside', 'Master Bedroom', 'light'],
  ['Weather Station', 'Living Room', 'sensor'],
  ['Coffee Machine', 'Kitchen', 'plug'],
  ['Front Door', 'Porch', 'lock'],
  ['客厅灯', null, 'light'],
  ['Лампа', null, 'light'],
].map(([name, room, category]) => ({ ...createBlankDevice(name, name, 0), room, category }));

const interpretText = (question, devices = DEVICES) =>
  interpretQuestion({ devices }, question, null);

it.each([
  ['ignores case', 'is HALL LAMP ok', ['Hall Lamp']],
  ['tells numbered names apart', 'is hall lamp 2 ok', ['Hall Lamp 2']],
  ['forgives swapped letters', 'is the hall lmap ok', ['Hall Lamp']],
  ['forgives a missing letter', 'is plafonier ok', ['Plafonnier']],
  ['ignores accents', 'anything offline in the veranda', ['Plafonnier']],
  ['finds a room', 'how is the hall', ['Hall Lamp', 'Hall Lamp 2', 'Eve Motion 4F21']],
  ['finds a room by a synonym', 'how is the lounge', ['Weather Station']],
  ['prefers the room that is named in full', 'how is the bedroom', ['Ceiling']],
  ['finds a kind', 'how are my sensors', ['Eve Motion 4F21', 'Weather Station']],
  ['combines kind and room', 'is the sensor in the hallway ok', ['Eve Motion 4F21']],
  ['finds part of a name', 'is the coffee plug online', ['Coffee Machine']],
  ['accepts a kind after a name', 'is the front door lock online', ['Front Door']],
  ['finds a name made of off-topic words', 'is the weather station ok', ['Weather Station']],
  ['finds a Chinese name', 'why is 客厅灯 slow', ['客厅灯']],
  ['finds a Cyrillic name', 'why is лампа slow', ['Лампа']],
  ['finds two subjects', 'compare bedside and ceiling', ['Bedside', 'Ceiling']],
  ['takes no device from an indefinite phrase', 'would another plug help', []],
])('%s', (_title, question, expectedIds) => {
  expect(interpretText(question).deviceIds).toEqual(expectedIds);
});

it.each([
  ['is the garden camera offline', 'garden camera'],
  ['is the kitchen lamp offline', 'kitchen lamp'],
  ['is hall lamp 3 offline', 'hall lamp 3'],
])('reports that no device fits "%s"', (question, expectedPhrase) => {
  expect(interpretText(question).unmatchedPhrases).toEqual([expectedPhrase]);
});

it.each(['Lamp', 'Best Price', 'Dr. Light (2)', 'Window', 'Car', "Mia's lamp"])(
  'understands its own suggested question about a device named %s',
  (name) => {
    const devices = [createBlankDevice('d1', name, 0), createBlankDevice('d2', 'Hall Plug', 0)];
    expect(interpretText(formatDeviceQuestion(name, true), devices).deviceIds).toEqual(['d1']);
  },
);

it.each(['Battery', '7', '💡'])('does not refuse its suggestion for a device named %s', (name) => {
  const devices = [createBlankDevice('d1', name, 0)];
  expect(interpretText(formatDeviceQuestion(name, true), devices).topics).toContain('offline');
});

let home;
beforeAll(async () => {
  home = await scanFaultyHome(40);
});

it('suggests only questions that are in scope', () => {
  const refused = suggestQuestions(home.report).filter(
    (question) => !interpretQuestion(home.report, question, null),
  );
  expect(refused).toEqual([]);
});

it('suggests asking for changes only when the scan has some', () => {
  expect(suggestQuestions(home.report)).toContain('What changed since the last scan?');
  expect(suggestQuestions(home.firstReport)).not.toContain('What changed since the last scan?');
});
