import { FREE_ROUTINE_LIMIT } from '../../domain/access';
import DocumentScreen from './DocumentScreen';

const SECTIONS = {
  'Using Tidestep': `Tidestep is licensed for your personal use under your app store’s standard terms. The free plan includes ${FREE_ROUTINE_LIMIT} routines, water and the Droplet chimes.`,
  Subscriptions:
    'Monthly and yearly plans are charged to your store account and renew at the price shown until you cancel. Cancel in your store account at least 24 hours before a renewal. Pro stays on until the paid period ends.',
  'Free trial':
    'When a trial is offered, the first charge comes at its end. Cancel at least 24 hours before then and you pay nothing.',
  Lifetime:
    'Lifetime is one payment. It doesn’t end a subscription that you already have, so cancel that in your store account.',
  'If Pro ends':
    'Your routines and history stay, and every routine still plays. Chimes and the app icon return to their defaults. Refunds are handled by the store.',
  'Not medical care':
    'Tidestep is a timer, provided as it is. A phone can delay or silence alerts, so don’t rely on it alone for medication or safety.',
};

export default function TermsScreen() {
  return <DocumentScreen title="Terms" sections={SECTIONS} />;
}
