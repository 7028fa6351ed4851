import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type AppDependencies, DependenciesContext } from './dependencies/app-dependencies';

const routeContext = require.context('./app');

export function registerApp(dependencies: AppDependencies): void {
  registerRootComponent(() => (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  ));
}
