export { AboutScreen } from './screens/AboutScreen/AboutScreen';
export { SettingsScreen } from './screens/SettingsScreen/SettingsScreen';
export { WidgetGuideScreen } from './screens/WidgetGuideScreen/WidgetGuideScreen';
