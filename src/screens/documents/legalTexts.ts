import type { TextDocument } from './textDocument';

export const DISCLAIMER =
  'This app is an independent study aid. It is not affiliated with or endorsed by ASQ, the certifying body; verify current exam requirements with ASQ. The content is model-written and model-reviewed (by AI), and no certified auditor has checked it.';

export const RENEWAL_TERMS =
  'Monthly is charged to your store account and renews each month unless you cancel at least 24 hours before the period ends. Cancel any time in your store account.';

export const LIFETIME_UPGRADE_NOTE =
  'Buying lifetime does not cancel your subscription. Cancel it under Manage subscription.';

export const TERMS_OF_USE: TextDocument = {
  title: 'Terms of use',
  sections: [
    { heading: 'An independent study aid', text: DISCLAIMER },
    {
      heading: 'No guarantee',
      text: 'The content can contain errors, and no score in the app predicts or guarantees an exam result. It is study material, not legal, regulatory or professional advice.',
    },
    {
      heading: 'Your license',
      text: 'You may use the app and its content for your own study. You may not resell or republish the content.',
    },
    {
      heading: 'Lifetime',
      text: 'One payment unlocks Premium on devices that use the same store account. A purchase does not move between the App Store and Google Play.',
    },
    {
      heading: 'Monthly',
      text: `${RENEWAL_TERMS} Open the app online at least once a month, so that it can confirm the renewal. Your progress is kept when Premium ends.`,
    },
    {
      heading: 'Payments and refunds',
      text: "The App Store or Google Play handles payments and refunds, and that store's standard terms also apply.",
    },
  ],
};

export const PRIVACY_POLICY: TextDocument = {
  title: 'Privacy policy',
  sections: [
    {
      heading: 'Nothing is collected',
      text: 'The app has no account, analytics, advertising or tracking. It sends no data to us or to third parties.',
    },
    {
      heading: 'What stays on your device',
      text: 'Your answers, exam attempts, bookmarks, settings and Premium status are stored on this device. Reset progress deletes your study history, and removing the app deletes everything on the device.',
    },
    {
      heading: 'Device backups',
      text: "Your phone's own backup, such as iCloud or Google backup, can include this data. That stays on because there is no account to recover your progress from. You control it in your phone's settings.",
    },
    {
      heading: 'Purchases',
      text: 'The only network traffic is with the App Store or Google Play, to show prices and to make and verify purchases. The app passes no identity to the store.',
    },
    {
      heading: 'What you choose to share',
      text: 'A backup file or a problem report leaves the device only if you send it yourself from the share sheet. Reminders are scheduled on the device.',
    },
  ],
};
