/* eslint-disable @typescript-eslint/no-require-imports -- each side's modules fail to load on the other */
import { Platform } from 'react-native';

// A phone has all the real parts, and follows the dev server's clock as it would any server's.
if (Platform.OS === 'web') require('./browser/main');
else require('@noriba/mobile');
