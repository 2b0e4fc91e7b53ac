import Config from 'react-native-config';
import type {AppConfig} from '../../config';

function requireSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set in .env; see .env.example.`);
  }
  return value;
}

export function readReleaseConfig(): AppConfig {
  return {
    firebase: {
      apiKey: requireSetting('FIREBASE_API_KEY'),
      projectId: requireSetting('FIREBASE_PROJECT_ID'),
    },
    apiUrl: requireSetting('API_URL'),
  };
}
