import type { IconName } from '@/constants/icons';

interface PrivacySection {
  title: string;
  facts: { icon: IconName; title: string; text: string }[];
}

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stays on this device',
    facts: [
      {
        icon: 'heart',
        title: 'Saved places, notes and settings',
        text: 'Shoreway never sends them anywhere. Deleting the app deletes them.',
      },
      {
        icon: 'location',
        title: 'Your location',
        text: 'Used while Shoreway is open, to show what’s near you. Shoreway doesn’t store it or send it to the county.',
      },
      {
        icon: 'bell',
        title: 'Notifications',
        text: 'This device creates them. The county isn’t told which ones you turn on.',
      },
      {
        icon: 'broom',
        title: 'The cache',
        text: 'Recent beach updates, photos and a short log of errors. Clear cache in Settings removes them.',
      },
    ],
  },
  {
    title: 'What others can see',
    facts: [
      {
        icon: 'coast',
        title: 'The county',
        text: 'Its server, and those it uses for photos and cameras, see ordinary requests, as any website does: your internet address and what was asked for, such as a town’s forecast.',
      },
      {
        icon: 'map',
        title: 'The map provider',
        text: 'Apple serves the map on iPhone, and Google on Android. They see the area you view, and may collect other data under their own privacy policies.',
      },
      {
        icon: 'directions',
        title: 'Directions and sharing',
        text: 'Directions hand a place’s coordinates to your maps app, and sharing hands a message to the app you choose. That app’s privacy policy then applies.',
      },
    ],
  },
];
