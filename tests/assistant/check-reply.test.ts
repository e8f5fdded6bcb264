import { beforeAll, describe, expect, it } from 'vitest';

import { checkReply } from '@/lib/assistant/reply/check-reply';

import { buildQuestionContext, renameDevice, scanFaultyHome } from './faulty-home';

// In this home, Bedroom Thermometer reaches Kitchen Plug at −90 dBm and loses 14% of its messages.
// Dining Room Lamp, Dining Room Thermometer and Utility Radiator are offline. The score is 95.
const WEAK = 'Which devices are weak?';
const OFFLINE = 'What is offline?';
const HEALTH = 'How is my mesh doing?';

let home;
beforeAll(async () => {
  home = await scanFaultyHome(40);
});

function checkText(question, text, citedDeviceIds = [], report = home.report) {
  return checkReply(report, buildQuestionContext(report, question), { text, citedDeviceIds });
}

function findTag(report, question, name) {
  const { devicesByTag } = buildQuestionContext(report, question).quoted;
  return [...devicesByTag].find(([, device]) => device.name === name)[0];
}

describe('a true reply', () => {
  it.each([
    [WEAK, 'Bedroom Thermometer has the weakest link, at -90 dBm. It loses 14% of its messages.'],
    [WEAK, 'The thermometer in the bedroom has a poor connection. Consider adding a smart plug.'],
    [WEAK, 'Five devices connect over a weak link. The worst is "Bedroom Thermometer" (−90 dBm).'],
    [
      WEAK,
      'Something is interfering with Hall Lamp. Move Wi-Fi routers and microwaves away from it.',
    ],
    [
      OFFLINE,
      'Three devices are offline: Dining Room Lamp, Utility Radiator and Dining Room Thermometer.',
    ],
    [OFFLINE, 'Yes, 3 of your 40 devices are offline. However, 37 are online.'],
    [OFFLINE, "Utility Radiator isn't responding. Replace its battery."],
    [OFFLINE, 'Dining Room Lamp was last seen on January 6, 2027 at 12:00.'],
    [HEALTH, 'Your home has a score of 95 out of 100, and the mesh gets an A.'],
    [HEALTH, 'Overall your mesh is strong, but the scan found 5 problems and 3 warnings.'],
  ])('passes for "%s": %s', (question, text) => {
    expect(checkText(question, text)).toMatchObject({ fault: null, text });
  });

  it('loses its tags and markup', () => {
    const tag = findTag(home.report, OFFLINE, 'Utility Radiator');
    expect(checkText(OFFLINE, `**Utility Radiator** [${tag}] is offline.`).text).toBe(
      'Utility Radiator is offline.',
    );
  });

  it('has its cited tags turned into device ids', () => {
    const report = { ...home.report, devices: [...home.report.devices].reverse() };
    const tag = findTag(report, OFFLINE, 'Utility Radiator');
    expect(checkText(OFFLINE, 'Replace the battery.', [tag], report).deviceIds).toEqual([
      home.devices.offline.id,
    ]);
  });

  it('cites a device that it names without a tag', () => {
    expect(checkText(OFFLINE, 'Utility Radiator is offline.').deviceIds).toEqual([
      home.devices.offline.id,
    ]);
  });

  it.each(['客厅灯', 'Sensor 4711', 'Dr. Heat (B)'])('may name a device called %s', (name) => {
    const report = renameDevice(home.report, home.devices.offline.id, name);
    expect(checkText(OFFLINE, `${name} is offline.`, [], report).fault).toBeNull();
  });
});

describe('a false reply is rejected', () => {
  it.each(['', ' \n', 'Yes. '.repeat(400)])('for its length (%#)', (text) => {
    expect(checkText(OFFLINE, text).fault).toBe('bad_length');
  });

  it('for a tag that does not exist', () => {
    expect(checkText(OFFLINE, 'Replace the battery.', ['d9999']).fault).toBe('unknown_citation');
  });

  it('for the tag of a device outside the context', () => {
    const tag = findTag(home.report, OFFLINE, 'Hall Socket');
    expect(checkText(OFFLINE, 'Replace the battery.', [tag]).fault).toBe('unknown_citation');
  });

  it.each([
    ['a real device outside the context', 'Look at Hall Socket.'],
    ['an invented name', 'Look at Aquarium Pump.'],
    ['an invented name in lower case', 'Yes, the aquarium pump is offline.'],
    ['an invented name as an object', 'You should restart the aquarium pump.'],
    ['an invented name in another script', 'Look at 客厅灯.'],
    ['a name made of real words', 'Look at Utility Lamp.'],
    ['a real name with another number', 'Look at Dining Room Lamp 3.'],
    ['a kind that the home lacks', 'Look at your doorbell.'],
  ])('for %s', (_title, text) => {
    expect(checkText(OFFLINE, text).fault).toBe('unknown_name');
  });

  it.each([
    ['an invented figure', WEAK, 'Bedroom Thermometer is at -97 dBm.'],
    ["another device's figure", WEAK, 'Bedroom Thermometer is at -52 dBm.'],
    [
      "another device's figure after a pronoun",
      WEAK,
      'Look at Bedroom Thermometer. It is at -52 dBm.',
    ],
    ['a figure with another unit', WEAK, 'Bedroom Thermometer loses 90% of its messages.'],
    ['a count of something else', OFFLINE, '5 devices are offline.'],
    ['the count of the opposite state', OFFLINE, '37 devices are offline.'],
    ['the total as a count', OFFLINE, '40 devices are offline.'],
    ['a wrong count in words', OFFLINE, 'Nine devices are offline.'],
    ['a wrong count of one', OFFLINE, 'Only one device is offline.'],
    ['a large count in words', OFFLINE, 'About twenty devices are offline.'],
    ['a wrong score', HEALTH, 'Your score is 100.'],
    ['a wrong grade', HEALTH, 'Your mesh grade is C.'],
  ])('for %s', (_title, question, text) => {
    expect(checkText(question, text).fault).toBe('unknown_figure');
  });

  it.each([
    [OFFLINE, 'Utility Radiator is online.'],
    [OFFLINE, 'Utility Radiator is working fine.'],
    [OFFLINE, 'Utility Radiator is not offline.'],
    [OFFLINE, 'Hall Lamp and Utility Radiator are both offline.'],
    [OFFLINE, 'The radiator in the utility room is back online.'],
    [OFFLINE, 'All your devices are online.'],
    [WEAK, 'Bedroom Thermometer has a strong signal.'],
    [HEALTH, 'Everything looks fine.'],
  ])('for a state that contradicts the scan: "%s" "%s"', (question, text) => {
    expect(checkText(question, text).fault).toBe('false_claim');
  });
});
