import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { readApiUrl } from '@/environment/environment';
import { defineBackgroundCatchUp } from '@/services/phone/backgroundCatchUp';
import { createPhoneServices } from '@/services/phone/phoneServices';

const services = createPhoneServices(readApiUrl());

defineBackgroundCatchUp(services);
registerRootComponent(() => createElement(App, { services }));
