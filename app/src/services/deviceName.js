import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';
import { DEVICES } from '#domain/accounts/devices.js';

// To an app every iPhone is named "iPhone", and an Android's model is a code such as "SM-A145F".
const name = Platform.OS === 'ios' ? modelName : deviceName || modelName;

export const DEVICE_NAME = name?.slice(0, DEVICES.longestName);
