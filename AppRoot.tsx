import { ExpoRoot } from 'expo-router';

const routes = require.context('./app', true, /\.tsx$/);

export function AppRoot() {
  return <ExpoRoot context={routes} />;
}
