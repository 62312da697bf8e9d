import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { readAddresses } from './addresses';
import { runApp } from './runApp';
import { Workbench } from './Workbench';

const WORKBENCH_MIN_WIDTH = 860;

const addresses = readAddresses();

if (window.innerWidth < WORKBENCH_MIN_WIDTH) void runApp(addresses);
else registerRootComponent(() => <Workbench standInUrl={addresses.standInUrl} />);
