export { default as BackupScreen } from './BackupScreen';
export { default as PrivacyScreen } from './PrivacyScreen';
export { default as SettingsScreen } from './SettingsScreen';
export { default as TermsScreen } from './TermsScreen';
