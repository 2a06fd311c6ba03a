import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { phoneServices } from './src/services/phoneServices';

registerRootComponent(createApp(phoneServices));
