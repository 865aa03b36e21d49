import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { startBrowserApp } from './browser/startBrowserApp.jsx';
import { startPhoneApp } from './startPhoneApp.js';

if (Platform.OS === 'web') startBrowserApp();
else startPhoneApp();
