import { registerRootComponent } from 'expo';
import { App } from '../../src/root';
import type { Services } from '../../src/services/services';
import { SingleTab } from './single-tab';

export function mountInBrowser(services: Services): void {
  registerRootComponent(() => (
    <SingleTab waiting={null}>
      <App services={services} />
    </SingleTab>
  ));
}
