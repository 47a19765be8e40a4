import DocumentScreen from './DocumentScreen';

const SECTIONS = {
  'Your data stays on this phone':
    'Routines, history and settings are stored only on this phone. Tidestep has no account and no server, and it keeps your data out of cloud backups.',
  'No tracking': 'There are no analytics, ads or trackers. We can’t see what you do in Tidestep.',
  'Notifications and widgets':
    'Reminders and step alerts are created on this phone. Along with widgets and the live activity, they can show routine and step names on your lock screen.',
  Purchases:
    'Your phone’s app store handles payment under its own privacy policy. Tidestep learns which plan you have, and never sees your name or payment details.',
  'Backups and deletion':
    'A backup is an unencrypted file that goes only where you send it. Delete all data in Settings, or removing the app, erases what Tidestep has stored.',
};

export default function PrivacyScreen() {
  return <DocumentScreen title="Privacy" sections={SECTIONS} />;
}
