import { registerRootComponent } from 'expo';
import { OtherTabScreen } from '../../src/features/shell/other-tab-screen';
import { App } from '../../src/root';
import type { Services } from '../../src/services/services';
import { SingleTab } from './single-tab';

export function mountInBrowser(services: Services): void {
  registerRootComponent(() => (
    <SingleTab waiting={<OtherTabScreen languages={services.languages.preferred()} />}>
      <App services={services} />
    </SingleTab>
  ));
}
