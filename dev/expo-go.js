import { createRequire } from 'node:module';

const { dependencies } = createRequire(import.meta.url)('../app/package.json');
const [SDK] = dependencies.expo.match(/\d+/);

const pageFor = (platform) =>
  `https://expo.dev/go?sdkVersion=${SDK}&platform=${platform}&device=true`;

/** Each build of Expo Go runs one SDK, and the stores offer only one build. */
export const howToGetExpoGo = () =>
  `The phone needs Expo Go for SDK ${SDK}. If the store's says that the project is incompatible:
  Android  Uninstall it, then open ${pageFor('android')}
  iPhone   Choose SDK ${SDK} at https://sign.expo.dev, or see ${pageFor('ios')}
`;
