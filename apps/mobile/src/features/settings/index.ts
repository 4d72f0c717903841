export { ContactScreen } from './presentation/contact-screen';
export { SettingsScreen } from './presentation/settings-screen';
export { SettingsProvider } from './presentation/support-context';
