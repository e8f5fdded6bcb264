import type { AppInfo } from '@/lib/model/services';

import { STORE_NAMES } from './subscription';

export interface LegalDocument {
  title: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

const STORE_TERMS: Record<AppInfo['platform'], LegalDocument['link']> = {
  ios: {
    label: 'Apple’s standard licence agreement',
    url: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    label: 'Google Play’s terms of service',
    url: 'https://play.google.com/about/play-terms/',
  },
};

export function listLegalDocuments(platform: AppInfo['platform']): LegalDocument[] {
  const store = STORE_NAMES[platform];
  return [
    {
      title: 'Terms of use',
      paragraphs: [
        `Hopsight Premium is a subscription that renews until you cancel it. Payment, cancellation and refunds are handled by ${store}, under its standard terms below. Deleting the app does not cancel it.`,
        'If you cancel, Premium lasts until the end of the period that you paid for. Nothing is deleted afterwards: your snapshots still open and export, and the rest of your history returns if you subscribe again.',
        'Grades and findings rest on what your devices report, which can be incomplete or old.',
      ],
      link: STORE_TERMS[platform],
    },
    {
      title: 'Privacy policy',
      paragraphs: [
        'Hopsight has no account, server, analytics or advertising, and collects nothing about you or your home.',
        'It reads your devices’ names, rooms and network diagnostics, and stores and analyses them on this phone. If you connect Home Assistant, its token is kept in the phone’s secure storage and sent only to the address that you entered.',
        'Data about your home leaves the app only when you share it: as an export, a digest or a support message, or through a voice query or shortcut that you run.',
        `Purchases are made with ${store}. Hopsight learns whether a subscription is active, and never sees your name or payment details.`,
        '“Delete all data” in Settings removes everything that the app has stored.',
      ],
    },
  ];
}
