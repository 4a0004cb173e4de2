import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '~/App';

import { createPreviewAdapters } from './standIns/createPreviewAdapters';

const adapters = createPreviewAdapters(new URLSearchParams(location.search));

registerRootComponent(() => createElement(App, { adapters }));
