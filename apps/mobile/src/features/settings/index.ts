export { ContactScreen } from './presentation/contact-screen';
export { SettingsScreen } from './presentation/settings-screen';
export { ContactProvider } from './presentation/contact-context';
